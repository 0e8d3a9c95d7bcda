import { StyleSheet, View } from "react-native";

import Icon from "../../../components/common/Icon";
import Touchable from "../../../components/common/Touchable";
import useTextContext from "../../../i18n/useTextContext";
import { colors, radii, sizes, tones } from "../../../styles/theme";
import { formatChargeTitle } from "../../../utils/rentals";
import { CHARGE_STATUS_STYLES } from "../charges/chargeStatuses";

const QUEUED_STYLE = { icon: "cloud-upload-outline", tone: "neutral" };

export default function GridCell({ charge, onPress }) {
  const context = useTextContext();
  if (!charge) {
    return (
      <View style={styles.cell}>
        <View style={styles.emptyMark} />
      </View>
    );
  }

  const { icon, tone } = charge.isPending ? QUEUED_STYLE : CHARGE_STATUS_STYLES[charge.status];
  const statusText = context.t(
    charge.isPending ? "rentals.charge.unsent" : `rentals.chargeStatuses.${charge.status}`,
  );
  return (
    <Touchable
      accessibilityLabel={`${formatChargeTitle(charge, context)}: ${statusText}`}
      onPress={() => onPress(charge)}
      style={styles.cell}
    >
      <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={17} style={{ color: tones[tone].foreground }} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  tile: {
    width: 38,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.input,
  },
  emptyMark: { width: 12, height: 2, borderRadius: 1, backgroundColor: colors.divider },
});
