import { useTranslation } from "react-i18next";

import { useAgency } from "../../stores/session";

// The parser reads Spanish, so the examples are the same in every language.
const EXAMPLES = {
  AR: "depto 2 amb Palermo",
  UY: "apto 2 dorm Pocitos",
  CL: "arriendo 2D2B Ñuñoa",
  PY: "casa 3 dorm Luque",
};

export default function useSearchPlaceholder() {
  const { t } = useTranslation();
  return t("search.placeholder", { example: EXAMPLES[useAgency().country] });
}
