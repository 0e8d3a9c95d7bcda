import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";

/** The `{t, ...formatters}` argument of the functions that describe rental records. */
export default function useTextContext() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, ...formatters }), [t, formatters]);
}
