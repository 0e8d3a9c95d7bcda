import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";

export default function useDistanceText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  /** "300 m", "1,5 km" */
  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return `${roundedMeters} m`;
    return `${formatNumber(Math.round(meters / 100) / 10)} km`;
  }

  /** "Palermo · 1,5 km" */
  function formatArea({ label, radiusKm }) {
    return joinParts([label ?? t("search.area.point"), formatDistance(radiusKm * 1000)]);
  }

  return { formatArea, formatDistance };
}
