import { useTranslation } from "react-i18next";

import useDistanceText from "../../components/location/useDistanceText";
import PropertyRow from "../../components/records/PropertyRow";
import { measureMeters } from "../../utils/geo";

/** With `area`, the row also says how far the property is from its center. */
export default function SearchResultRow({ property, area }) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceText();
  const distance = area && property.lat != null && formatDistance(measureMeters(area, property));
  return <PropertyRow property={property} detail={distance && t("search.away", { distance })} />;
}
