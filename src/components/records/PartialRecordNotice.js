import { useTranslation } from "react-i18next";

import Notice from "../common/Notice";

export default function PartialRecordNotice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t("offline.partialRecord")}
      actionLabel={t("common.retry")}
      onAction={onRetry}
    />
  );
}
