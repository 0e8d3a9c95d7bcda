import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Badge from "../../../components/common/Badge";
import Card from "../../../components/common/Card";
import PendingMark from "../../../components/common/PendingMark";
import PropertyStatusBadge from "../../../components/records/PropertyStatusBadge";
import RecordPhoto from "../../../components/records/RecordPhoto";
import usePropertyText from "../../../components/records/usePropertyText";
import { useOpenRecord } from "../../../navigation/useOpenRecord";
import { colors, radii, spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";

function PropertyCard({ property }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { formatAddress, formatPrice, formatSize } = usePropertyText();
  const { referenceNumber, matchCount } = property;

  return (
    <Card padded={false} onPress={() => openRecord("property", property.id)}>
      <RecordPhoto url={property.coverThumbnailUrl} style={styles.photo} />
      <View style={styles.badges}>
        <PropertyStatusBadge status={property.status} style={styles.status} />
        <Badge tone="overlay" label={t(`common.operations.${property.operation}`)} />
        {property.isPending && <PendingMark />}
      </View>
      <View style={styles.texts}>
        <View style={styles.priceRow}>
          <AppText variant="heading">{formatPrice(property)}</AppText>
          {matchCount > 0 && (
            <Badge label={t("properties.list.matchCount", { count: matchCount })} />
          )}
        </View>
        <AppText numberOfLines={2}>{formatAddress(property)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinParts([
            t(`common.propertyTypes.${property.type}`),
            formatSize(property),
            referenceNumber && t("properties.reference", { number: referenceNumber }),
          ])}
        </AppText>
      </View>
    </Card>
  );
}

export default memo(PropertyCard);

const styles = StyleSheet.create({
  photo: {
    height: 164,
    overflow: "hidden",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  // The outline separates a tinted badge from the placeholder of a missing photo.
  status: { margin: -1, borderWidth: 1, borderColor: colors.card },
  badges: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
  },
  texts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
