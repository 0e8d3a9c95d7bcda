import { useTranslation } from "react-i18next";

import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import useShareWorkbook from "./useShareWorkbook";

export default function ExportScreen() {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const agency = useAgency();
  const [shareExport, isDownloading] = useShareWorkbook({
    url: "/export",
    name: `${agency.name} ${getToday()}.xlsx`,
  });

  return (
    <Screen
      title={t("imports.exportEntry.title")}
      actionBar={
        <ActionBar>
          <Button
            icon="share-outline"
            title={t("imports.export.action")}
            isLoading={isDownloading}
            onPress={shareExport}
          />
        </ActionBar>
      }
    >
      <ScrollContent overlap>
        <EmptyState
          icon="albums-outline"
          title={t("imports.export.heading")}
          message={t("imports.export.message")}
        />
        <Notice icon="lock-closed-outline" message={t("imports.export.privacy")} />
        {isDownloading && (
          <Notice tone="primary" icon="time-outline" message={t("imports.export.wait")} />
        )}
      </ScrollContent>
    </Screen>
  );
}
