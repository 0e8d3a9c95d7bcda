import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";

const EXPIRY_NOTICE_DAY_COUNT = 3;

/** Returns `{text, isUrgent}` for a reservation with an expiry date, and null for other deals. */
export default function useExpiryText({ stage, depositExpiresOn }) {
  const { t } = useTranslation();
  const { formatDate, getDayOffset } = useFormatters();
  if (stage !== "reserved" || !depositExpiresOn) return null;

  const count = getDayOffset(depositExpiresOn);
  const date = formatDate(depositExpiresOn);
  if (count > EXPIRY_NOTICE_DAY_COUNT) return { text: t("deals.expiry.later", { date }) };
  const text = count < 0 ? t("deals.expiry.past", { date }) : t("deals.expiry.soon", { count });
  return { text, isUrgent: true };
}
