import { useTranslation } from "react-i18next";

import Badge from "./Badge";

export default function PendingMark({ style }) {
  const { t } = useTranslation();
  return (
    <Badge tone="neutral" icon="cloud-upload-outline" label={t("common.pending")} style={style} />
  );
}
