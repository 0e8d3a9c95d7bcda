import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import PendingMark from "../../../components/common/PendingMark";
import StatRow from "../../../components/common/StatRow";
import PropertyStatusBadge from "../../../components/records/PropertyStatusBadge";
import usePropertyText from "../../../components/records/usePropertyText";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";

export default function SummaryCard({ property }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatAddress, formatPrice, formatTypeAndOperation } = usePropertyText();
  const { rooms, bedroomCount, coveredM2, totalM2, buildingFee, buildingFeeCurrency } = property;

  const stats = [
    { value: rooms, label: t("properties.detail.rooms", { count: rooms ?? 0 }) },
    { value: bedroomCount, label: t("properties.detail.bedrooms", { count: bedroomCount ?? 0 }) },
    { value: coveredM2, label: t("properties.detail.coveredM2") },
    { value: totalM2, label: t("properties.detail.totalM2") },
  ]
    .filter(({ value }) => value != null)
    .map(({ value, label }) => ({ value: formatNumber(value), label }));
  const buildingFeeText =
    buildingFee > 0 &&
    t("properties.detail.buildingFee", { amount: formatMoney(buildingFee, buildingFeeCurrency) });

  return (
    <Card>
      <View>
        <View style={styles.priceRow}>
          <AppText variant="title" style={styles.price}>
            {formatPrice(property)}
          </AppText>
          <PropertyStatusBadge status={property.status} />
        </View>
        <AppText variant="row" accessibilityRole="header">
          {formatAddress(property)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinParts([formatTypeAndOperation(property), buildingFeeText])}
        </AppText>
      </View>
      {property.isPending && <PendingMark style={styles.pendingMark} />}
      {stats.length > 0 && <StatRow stats={stats} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  pendingMark: { alignSelf: "flex-start" },
  price: { flexGrow: 1 },
});
