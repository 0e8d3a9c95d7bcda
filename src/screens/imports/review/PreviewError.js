import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/common/EmptyState";
import { translateError } from "../../../i18n/translateError";

const REFUSED_FILE_STATUSES = [413, 422];

/** A refused file needs another file; any other failure, another attempt. */
export default function PreviewError({ error, onPickFile, onRetry }) {
  const { t } = useTranslation();
  const isFileRefused = REFUSED_FILE_STATUSES.includes(error.status);
  return (
    <EmptyState
      icon={isFileRefused ? "document-outline" : "cloud-offline-outline"}
      tone="error"
      title={t("imports.review.unreadableTitle")}
      message={translateError(t, error.fields?.[0] ?? error)}
      actionLabel={t(isFileRefused ? "imports.review.chooseAnother" : "common.retry")}
      onAction={isFileRefused ? onPickFile : onRetry}
    />
  );
}
