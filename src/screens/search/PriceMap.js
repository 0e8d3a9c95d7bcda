import { useState } from "react";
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
import { selectLabelledPins } from "./pinLayout";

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

function DotPin({ label }) {
  return (
    <View accessible accessibilityLabel={label} style={styles.dotTarget}>
      <View style={styles.dot} />
    </View>
  );
}

/**
 * Draws `properties`, which all have a position, as price pins. One that would cover an earlier
 * price is a dot until it is selected or the map is zoomed in. The other props go to MapCard.
 */
export default function PriceMap({ properties, area, selectedId, ...mapProps }) {
  const { formatCompactNumber } = useFormatters();
  const { formatPrice } = usePropertyText();
  const defaultViewport = useDefaultViewport();
  const [pointsPerKm, setPointsPerKm] = useState(null);
  const pricedProperties = properties.filter(({ price }) => price != null);
  const hasMixedCurrencies = new Set(pricedProperties.map(({ currency }) => currency)).size > 1;

  function formatLabel(property) {
    if (property.price == null) return formatPrice(property);
    const currencyLabel = hasMixedCurrencies && getCurrencyLabel(property.currency);
    return joinParts([currencyLabel, formatCompactNumber(property.price)], " ");
  }

  const pins = properties.map((property) => ({ ...property, label: formatLabel(property) }));
  const labelledPins = pointsPerKm ? selectLabelledPins(pins, pointsPerKm) : pins;

  function buildMarker(pin) {
    const { id, lat, lng, label } = pin;
    const isSelected = id === selectedId;
    if (!isSelected && !labelledPins.includes(pin)) {
      return { id, lat, lng, zIndex: 0, content: <DotPin label={label} /> };
    }
    const content = <PricePin label={label} isSelected={isSelected} />;
    return { id, lat, lng, zIndex: isSelected ? 2 : 1, content };
  }

  const markers = pins.map(buildMarker);
  const viewport = area ?? (markers.length > 0 ? buildViewport(markers) : defaultViewport);
  return (
    <MapCard
      viewport={viewport}
      circle={area}
      markers={markers}
      onChangeScale={setPointsPerKm}
      {...mapProps}
    />
  );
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
  dotTarget: { width: 44, height: 44, alignItems: "center", justifyContent: "center" },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
