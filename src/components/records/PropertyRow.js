import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useOpenRecord } from "../../navigation/useOpenRecord";
import { radii, spacing } from "../../styles/theme";
import { joinParts } from "../../utils/text";
import { isPartnerProperty } from "../../utils/properties";
import AppText from "../common/AppText";
import PendingMark from "../common/PendingMark";
import Touchable from "../common/Touchable";
import PropertyStatusBadge from "./PropertyStatusBadge";
import RecordPhoto from "./RecordPhoto";
import usePropertyText from "./usePropertyText";

const NARROW_WINDOW_WIDTH = 360;

/**
 * A property with its thumbnail, for a RowGroup or a PagedList. It opens the property unless
 * `onPress` is given. `right` replaces the status badge, `detail` follows the size, `note`
 * adds a line, and `action` is a control at the end of the price's line.
 */
export default function PropertyRow({ property, right, detail, note, action, onPress }) {
  const openRecord = useOpenRecord();
  const { formatAddress, formatPrice, formatSize, formatTypeAndOperation } = usePropertyText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const recordType = isPartnerProperty(property) ? "sharedProperty" : "property";
  const statusBadge = property.status !== "available" && (
    <PropertyStatusBadge status={property.status} />
  );
  const badge = property.isPending ? <PendingMark /> : right || statusBadge;
  // A narrow line cannot hold the price, the badge and the action.
  const isBadgeBelow = isNarrow && Boolean(action);

  return (
    <View>
      <Touchable
        onPress={onPress ?? (() => openRecord(recordType, property.id))}
        style={styles.content}
      >
        <RecordPhoto
          url={property.coverThumbnailUrl}
          style={[styles.photo, isNarrow && styles.narrowPhoto]}
        />
        <View style={styles.texts}>
          <View style={[styles.line, action && styles.lineBeforeAction]}>
            <AppText variant="row" bold>
              {formatPrice(property)}
            </AppText>
            {!isBadgeBelow && badge}
          </View>
          <AppText numberOfLines={2}>{formatAddress(property)}</AppText>
          <View style={styles.line}>
            <AppText variant="caption" color="secondaryText" style={styles.size}>
              {joinParts([formatSize(property) || formatTypeAndOperation(property), detail])}
            </AppText>
            {isBadgeBelow && badge}
          </View>
          {Boolean(note) && (
            <AppText variant="caption" color="primary" bold numberOfLines={2}>
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  action: { position: "absolute", top: spacing.xs, right: 0 },
  lineBeforeAction: { paddingRight: spacing.xl },
  photo: { width: 92, height: 80, overflow: "hidden", borderRadius: radii.thumbnail },
  narrowPhoto: { width: 64, height: 64 },
  texts: { flex: 1 },
  size: { flexShrink: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
