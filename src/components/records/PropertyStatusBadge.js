import { useTranslation } from "react-i18next";

import Badge from "../common/Badge";

const STATUS_TONES = { available: "solid", reserved: "attention", appraisal: "primary" };

export default function PropertyStatusBadge({ status, style }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.propertyStatuses.${status}`)}
      tone={STATUS_TONES[status] ?? "neutral"}
      style={style}
    />
  );
}
