import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "./useFormatters";

/** The `{t, ...formatters}` argument of the functions that describe records. */
export default function useTextContext() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, ...formatters }), [t, formatters]);
}
