import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import PendingMark from "../../../components/common/PendingMark";
import Touchable from "../../../components/common/Touchable";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatLeaseAddress } from "../../../utils/rentals";
import { describeGridRow, findCellCharge } from "./describeGridRow";
import GridCell from "./GridCell";

function GridRow({ row, periods, onPay }) {
  const context = useTextContext();
  const navigation = useNavigation();
  const { text, color = "secondaryText" } = describeGridRow(row, context);

  function openCharge(charge) {
    const { propertyAddress, unitNumber, tenantName, currency, dailyLateInterestPct } = row;
    if (charge.balance > 0) {
      onPay({ ...charge, propertyAddress, unitNumber, tenantName, currency, dailyLateInterestPct });
    } else {
      navigation.navigate("ChargeDetail", { chargeId: charge.id });
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate("LeaseDetail", { leaseId: row.id })}
        style={styles.subject}
      >
        <AppText variant="row" numberOfLines={2}>
          {formatLeaseAddress(row)}
        </AppText>
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
        {row.isPending && (
          <View style={styles.pendingMark}>
            <PendingMark />
          </View>
        )}
      </Touchable>
      {periods.map((period) => (
        <GridCell key={period} charge={findCellCharge(row, period)} onPress={openCharge} />
      ))}
    </View>
  );
}

export default memo(GridRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: spacing.sm },
  subject: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  pendingMark: { alignSelf: "flex-start", marginTop: spacing.xs },
});
