import { StyleSheet, View } from "react-native";

import useFormatters from "../../i18n/useFormatters";
import { spacing } from "../../styles/theme";
import { getCurrencyLabel } from "../../utils/money";
import SummaryPanel from "../common/SummaryPanel";

/** One line for each `{currency, amount}` of `totals`: currencies are never added together. */
export default function CurrencyTotals({ label, totals, isListHeader = false }) {
  const { formatMoney } = useFormatters();
  const shownTotals = totals.filter(({ amount }) => amount > 0);
  if (shownTotals.length === 0) return null;

  const lines = shownTotals.map(({ currency, amount }) => ({
    label: shownTotals.length > 1 ? `${label} · ${getCurrencyLabel(currency)}` : label,
    value: formatMoney(amount, currency),
    isTotal: isListHeader,
  }));
  return (
    <View style={isListHeader && styles.listHeader}>
      <SummaryPanel lines={lines} />
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginTop: spacing.sm },
});
