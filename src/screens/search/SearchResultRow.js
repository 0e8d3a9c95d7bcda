import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "../../components/common/Badge";
import useDistanceText from "../../components/location/useDistanceText";
import PropertyRow from "../../components/records/PropertyRow";
import { measureMeters } from "../../utils/geo";
import { isPartnerProperty } from "../../utils/properties";

/** With `area`, the row also says how far the property is from its center. */
function SearchResultRow({ property, area }) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceText();
  const distance = area && property.lat != null && formatDistance(measureMeters(area, property));
  const isReceived = isPartnerProperty(property);
  return (
    <PropertyRow
      property={property}
      right={isReceived && <Badge tone="neutral" label={t("sharing.badge")} />}
      note={isReceived && property.status === "reserved" && t("common.propertyStatuses.reserved")}
      detail={distance && t("search.away", { distance })}
    />
  );
}

export default memo(SearchResultRow);
