import { useTranslation } from "react-i18next";

import { COMPACT_LIST_SIZE } from "../../api/core/useCompactFallback";
import useFormatters from "../../i18n/useFormatters";
import Notice from "../common/Notice";

/** Says that an offline list lacks the agency's oldest records, when it does. */
export default function TruncatedListNotice({ query }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!query.isTruncated) return null;
  const message = t("offline.truncatedList", { size: formatNumber(COMPACT_LIST_SIZE) });
  return <Notice tone="neutral" icon="cloud-offline-outline" message={message} />;
}
