import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import AppText from "../../components/common/AppText";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import SegmentedControl from "../../components/common/SegmentedControl";
import { buildOptions } from "../../i18n/buildOptions";
import { colors } from "../../styles/theme";
import ImportHistorySection from "./ImportHistorySection";
import { RESOURCE_ICONS } from "./importText";
import usePickImportFile from "./usePickImportFile";
import useShareWorkbook from "./useShareWorkbook";

export default function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [resourceType, setResourceType] = useState("properties");
  const pickFile = usePickImportFile((file) =>
    navigation.navigate("ImportReview", { file, resourceType }),
  );
  const [shareTemplate, isDownloading] = useShareWorkbook({
    url: "/imports/template",
    params: { resourceType },
    name: t("imports.start.templateName", { resource: t(`imports.resources.${resourceType}`) }),
  });

  return (
    <Screen
      title={t("imports.start.title")}
      headerContent={
        <SegmentedControl
          inverse
          label={t("imports.start.resourceType")}
          options={buildOptions(t, "imports.resources", Object.keys(RESOURCE_ICONS))}
          value={resourceType}
          onChange={setResourceType}
        />
      }
    >
      <ScrollContent overlap>
        <EmptyState
          icon={RESOURCE_ICONS[resourceType]}
          title={t(`imports.start.${resourceType}.title`)}
          message={t(`imports.start.${resourceType}.message`)}
          actionIcon="document-outline"
          actionLabel={t("imports.start.choose")}
          onAction={pickFile}
        />
        <AppText centered variant="caption" color="secondaryText">
          {t("imports.start.limits")}
        </AppText>
        <RowGroup>
          <ListRow
            icon="grid-outline"
            title={t("imports.start.template")}
            subtitle={t("imports.start.templateHint")}
            right={isDownloading && <ActivityIndicator color={colors.primary} />}
            hasChevron={!isDownloading}
            onPress={shareTemplate}
          />
        </RowGroup>
        <ImportHistorySection />
      </ScrollContent>
    </Screen>
  );
}
