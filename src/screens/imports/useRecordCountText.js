import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { formatRecordCount } from "./importText";

export default function useRecordCountText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (noun, count) => formatRecordCount({ t, formatNumber }, noun, count);
}
