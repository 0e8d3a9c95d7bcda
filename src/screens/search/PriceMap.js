import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import MapCard from "../../components/location/MapCard";
import useDefaultViewport from "../../components/location/useDefaultViewport";
import usePropertyText from "../../components/records/usePropertyText";
import useFormatters from "../../i18n/useFormatters";
import { colors, radii, spacing } from "../../styles/theme";
import { buildViewport } from "../../utils/geo";
import { getCurrencyLabel } from "../../utils/money";
import { joinParts } from "../../utils/text";

function PricePin({ label, isSelected }) {
  return (
    <View style={[styles.pin, isSelected && styles.selectedPin]}>
      <AppText
        variant="badge"
        color={isSelected ? "text" : "inverseText"}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Draws `properties`, which all have a position, as price pins. The other props go to MapCard. */
export default function PriceMap({ properties, area, selectedId, ...mapProps }) {
  const { formatCompactNumber } = useFormatters();
  const { formatPrice } = usePropertyText();
  const defaultViewport = useDefaultViewport();
  const pricedProperties = properties.filter(({ price }) => price != null);
  const hasMixedCurrencies = new Set(pricedProperties.map(({ currency }) => currency)).size > 1;

  function formatLabel(property) {
    if (property.price == null) return formatPrice(property);
    const currencyLabel = hasMixedCurrencies && getCurrencyLabel(property.currency);
    return joinParts([currencyLabel, formatCompactNumber(property.price)], " ");
  }

  const markers = properties.map((property) => {
    const { id, lat, lng } = property;
    const isSelected = id === selectedId;
    const content = <PricePin label={formatLabel(property)} isSelected={isSelected} />;
    return { id, lat, lng, isSelected, content };
  });
  const viewport = area ?? (markers.length > 0 ? buildViewport(markers) : defaultViewport);
  return <MapCard viewport={viewport} circle={area} markers={markers} {...mapProps} />;
}

const styles = StyleSheet.create({
  pin: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  selectedPin: { borderColor: colors.text, backgroundColor: colors.attention },
});
