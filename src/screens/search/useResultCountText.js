import { useTranslation } from "react-i18next";

// The server stops counting here.
const MAX_RESULT_COUNT = 100;

/** "3 propiedades", or "2 de 3 en el mapa" when `shownCount` is less than the total. */
export default function useResultCountText(totalCount, shownCount = totalCount) {
  const { t } = useTranslation();
  const total = totalCount < MAX_RESULT_COUNT ? totalCount : `${MAX_RESULT_COUNT}+`;
  if (shownCount < totalCount) return t("search.mapCount", { shown: shownCount, total });
  return t("search.count", { count: totalCount, total });
}
