import { useTranslation } from "react-i18next";

import ErrorState from "../../components/common/ErrorState";
import Notice from "../../components/common/Notice";

export default function SearchError({ query: { error, refresh } }) {
  const { t } = useTranslation();
  if (error.code !== "network_error") return <ErrorState error={error} onRetry={refresh} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t("search.offline")}
      actionLabel={t("common.retry")}
      onAction={() => refresh()}
    />
  );
}
