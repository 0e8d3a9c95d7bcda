import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { createReportText } from "./reportText";

/** Returns `{t, formatters, text}`, with which screens and files format a report. */
export default function useReportLocale() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, formatters, text: createReportText(t, formatters) }), [t, formatters]);
}
