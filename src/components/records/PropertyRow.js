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
 * `onPress` is given. `right` replaces the status badge, `detail` follows the size, `note` adds a
 * line, and `action` is a control beside the row.
 */
export default function PropertyRow({ property, right, detail, note, action, onPress }) {
  const openRecord = useOpenRecord();
  const { formatAddress, formatPrice, formatSize, formatTypeAndOperation } = usePropertyText();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const recordType = isPartnerProperty(property) ? "sharedProperty" : "property";
  const statusBadge = property.status !== "available" && (
    <PropertyStatusBadge status={property.status} />
  );

  return (
    <View style={styles.row}>
      <Touchable
        onPress={onPress ?? (() => openRecord(recordType, property.id))}
        style={[styles.content, action && styles.contentBeforeAction]}
      >
        <RecordPhoto
          url={property.coverThumbnailUrl}
          style={[styles.photo, isNarrow && styles.narrowPhoto]}
        />
        <View style={styles.texts}>
          <View style={styles.priceRow}>
            <AppText variant="row" bold>
              {formatPrice(property)}
            </AppText>
            {property.isPending ? <PendingMark /> : right || statusBadge}
          </View>
          <AppText numberOfLines={2}>{formatAddress(property)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {joinParts([formatSize(property) || formatTypeAndOperation(property), detail])}
          </AppText>
          {Boolean(note) && (
            <AppText variant="caption" color="primary" bold numberOfLines={2}>
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  contentBeforeAction: { paddingRight: 0 },
  photo: { width: 92, height: 80, overflow: "hidden", borderRadius: radii.thumbnail },
  narrowPhoto: { width: 64, height: 64 },
  texts: { flex: 1 },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
