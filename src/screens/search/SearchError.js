import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState";
import ErrorState from "../../components/common/ErrorState";

export default function SearchError({ query: { error, refresh } }) {
  const { t } = useTranslation();
  if (error.code !== "network_error") return <ErrorState error={error} onRetry={refresh} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="attention"
      title={t("search.offlineTitle")}
      message={t("search.offlineMessage")}
      actionLabel={t("common.retry")}
      actionVariant="outline"
      onAction={() => refresh()}
    />
  );
}
