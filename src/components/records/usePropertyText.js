import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";

/** The phrases that describe a property, the same on every screen. */
export default function usePropertyText() {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();

  // An imported property without a street has its zone as its address.
  const formatAddress = ({ address, zone }) => joinParts([address, zone !== address && zone], ", ");

  function formatPrice({ price, currency }) {
    return price == null ? t("properties.noPrice") : formatMoney(price, currency);
  }

  function formatPriceRange({ minPrice, maxPrice, currency }) {
    const min = minPrice != null && formatMoney(minPrice, currency);
    if (maxPrice == null) return min ? t("properties.priceRange.from", { min }) : null;
    if (min) return t("properties.priceRange.between", { min, max: formatNumber(maxPrice) });
    return t("properties.priceRange.upTo", { max: formatMoney(maxPrice, currency) });
  }

  function formatTypeAndOperation({ type, operation }) {
    return t(`properties.typeAndOperation.${operation}`, {
      type: t(`common.propertyTypes.${type}`),
    });
  }

  function formatSize({ rooms, bedroomCount, coveredM2, totalM2 }) {
    const area = coveredM2 || totalM2;
    const bedroomText = bedroomCount && t("properties.bedroomCount", { value: bedroomCount });
    return joinParts([
      rooms ? t("properties.roomCount", { value: rooms }) : bedroomText,
      area && `${formatNumber(area)} m²`,
    ]);
  }

  /** A message for a client. It omits the private fields, such as `unitNumber`. */
  function formatListing(property) {
    const summary = joinParts([formatTypeAndOperation(property), formatSize(property)]);
    return [summary, formatAddress(property), formatPrice(property)].join("\n");
  }

  return {
    formatAddress,
    formatListing,
    formatPrice,
    formatPriceRange,
    formatSize,
    formatTypeAndOperation,
  };
}
