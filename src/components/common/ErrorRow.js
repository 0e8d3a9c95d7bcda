import { useTranslation } from "react-i18next";

import ListRow from "./ListRow";
import RowGroup from "./RowGroup";

/** A failed read in one section of a screen, where ErrorState would crowd out the others. */
export default function ErrorRow({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error.code === "network_error";
  return (
    <RowGroup>
      <ListRow
        icon="refresh-outline"
        tone="neutral"
        title={t(isOffline ? "common.states.offlineTitle" : "common.states.errorTitle")}
        subtitle={t("common.retry")}
        onPress={() => onRetry()}
      />
    </RowGroup>
  );
}
