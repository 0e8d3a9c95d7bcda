import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { getCurrencyLabel } from "../../utils/money";
import { capitalizeText, joinParts } from "../../utils/text";
import usePropertyText from "./usePropertyText";

/** The upper limit says more about a client than the lower one, and both do not fit in a row. */
function omitMinPrice(interest) {
  return interest.maxPrice ? { ...interest, minPrice: null } : interest;
}

/** The phrases that describe an interest, the same on every screen. */
export default function useInterestText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatPriceRange } = usePropertyText();
  const formatLimit = (key, limit) => limit && t(key, { number: formatNumber(limit) });

  /** "Departamento, casa en venta" */
  function formatTitle({ operation, types }) {
    const typeNames = types.map((type) => t(`common.propertyTypes.${type}`).toLowerCase());
    return t(`properties.typeAndOperation.${operation}`, {
      type: capitalizeText(typeNames.join(", ")) || t("clients.interest.anyType"),
    });
  }

  function listCriteria(interest) {
    return [
      // The currency constrains matches even without a price limit.
      formatPriceRange(interest) ??
        t("clients.interest.anyPrice", { currency: getCurrencyLabel(interest.currency) }),
      formatLimit("clients.interest.roomsFrom", interest.minRooms),
      formatLimit("clients.interest.bedroomsFrom", interest.minBedrooms),
      formatLimit("clients.interest.areaFrom", interest.minCoveredM2),
      interest.zones.join(", "),
      formatLimit("clients.interest.radius", interest.radiusKm),
    ].filter(Boolean);
  }

  /** "USD 150.000 a 200.000 · 3+ amb. · Palermo" */
  const formatCriteria = (interest) => joinParts(listCriteria(interest));

  /** "Hasta USD 200.000 · 3+ amb." */
  const formatMainCriteria = (interest) =>
    joinParts(listCriteria(omitMinPrice(interest)).slice(0, 2));

  /** "Compra · Hasta USD 200.000" */
  function formatSummary(interest) {
    const priceLimit = formatPriceRange(omitMinPrice(interest));
    return joinParts([
      t(`clients.operations.${interest.operation}`),
      // An interest of the compact list has no prices and no zones.
      priceLimit ?? interest.zones?.join(", "),
    ]);
  }

  return { formatCriteria, formatMainCriteria, formatSummary, formatTitle };
}
