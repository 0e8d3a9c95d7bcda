function getDirection({ previousPrice, previousCurrency, price, currency }) {
  if (price == null) return "removed";
  if (previousPrice == null || previousCurrency !== currency) return "changed";
  return price < previousPrice ? "decreased" : "increased";
}

const ICONS = {
  decreased: "trending-down-outline",
  increased: "trending-up-outline",
  changed: "pricetag-outline",
  removed: "pricetag-outline",
};

/** Describes the `details` of a price change, for news and timelines. */
export function describePriceChange(details, { t, formatMoney }) {
  const direction = getDirection(details);
  const formatPrice = (amount, currency) => (amount == null ? null : formatMoney(amount, currency));
  const previousPrice = formatPrice(details.previousPrice, details.previousCurrency);
  return {
    icon: ICONS[direction],
    title: t(`timeline.price.${direction}`, {
      price: formatPrice(details.price, details.currency),
    }),
    detail: previousPrice && t("timeline.previousValue", { value: previousPrice }),
  };
}
