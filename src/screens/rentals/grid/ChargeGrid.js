import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { useChargeGrid, useMonthSummary } from "../../../api/charges";
import EmptyState from "../../../components/common/EmptyState";
import PagedList from "../../../components/common/PagedList";
import { spacing } from "../../../styles/theme";
import { addPeriodMonths } from "../../../utils/dates";
import useDebouncedValue from "../../../utils/useDebouncedValue";
import PaymentSheet from "../payments/PaymentSheet";
import GridFilters from "./GridFilters";
import GridHeading from "./GridHeading";
import GridRow from "./GridRow";
import MonthPanel from "./MonthPanel";

// Below this width four cells of 44 points would leave no room for the address.
const FOUR_MONTH_MIN_WIDTH = 375;

export default function ChargeGrid({ period, onAddLease }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [filters, setFilters] = useState({});
  const [paymentCharge, setPaymentCharge] = useState(null);
  const activeFilters = { ...filters, q: useDebouncedValue(filters.q?.trim()) };
  const query = useChargeGrid({ ...activeFilters, period });
  const summaryQuery = useMonthSummary(period);

  const monthCount = width / Math.max(fontScale, 1) < FOUR_MONTH_MIN_WIDTH ? 3 : 4;
  const periods = useMemo(
    () =>
      Array.from({ length: monthCount }, (_, index) =>
        addPeriodMonths(period, index + 1 - monthCount),
      ),
    [period, monthCount],
  );
  const isFiltered = Object.values(activeFilters).some(Boolean);
  const isEmpty = query.items.length === 0 && !query.isLoading && !isFiltered;

  return (
    <>
      <PagedList
        overlap
        query={{ ...query, refresh: () => Promise.all([query.refresh(), summaryQuery.refresh()]) }}
        header={
          <View style={styles.header}>
            <MonthPanel
              period={period}
              query={summaryQuery}
              onSelectStatus={(status) => setFilters({ ...filters, status })}
            />
            {!isEmpty && <GridFilters filters={filters} onChange={setFilters} />}
          </View>
        }
        heading={<GridHeading periods={periods} />}
        renderItem={({ item }) => <GridRow row={item} periods={periods} onPay={setPaymentCharge} />}
        dividerInset={spacing.lg}
        isFiltered={isFiltered}
        onClearFilters={() => setFilters({})}
        emptyState={
          <EmptyState
            icon="key-outline"
            title={t("rentals.grid.emptyTitle")}
            message={t("rentals.grid.emptyMessage")}
            actionIcon="add"
            actionLabel={t("rentals.leases.add")}
            onAction={onAddLease}
          />
        }
      />
      {paymentCharge && (
        <PaymentSheet charge={paymentCharge} onClose={() => setPaymentCharge(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
