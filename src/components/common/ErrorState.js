import { useTranslation } from "react-i18next";

import { translateError } from "../../i18n/translateError";
import EmptyState from "./EmptyState";
import ForbiddenState from "./ForbiddenState";

/** Shows a failed read as forbidden, deleted, offline or a general error. */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.status === 403) return <ForbiddenState />;
  if (error.status === 404) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t("common.states.notFoundTitle")}
        message={t("common.states.notFoundMessage")}
      />
    );
  }
  const isOffline = error.code === "network_error";
  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      tone={isOffline ? "attention" : "error"}
      title={t(isOffline ? "common.states.offlineTitle" : "common.states.errorTitle")}
      message={isOffline ? t("common.states.offlineMessage") : translateError(t, error)}
      actionLabel={t("common.retry")}
      actionVariant="outline"
      onAction={onRetry && (() => onRetry())}
    />
  );
}
