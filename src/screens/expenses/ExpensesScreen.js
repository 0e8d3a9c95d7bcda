import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useExpense, useExpenseCategories, useExpenses } from "../../api/expenses";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FilterChip from "../../components/common/FilterChip";
import FloatingButton from "../../components/common/FloatingButton";
import Notice from "../../components/common/Notice";
import PagedList from "../../components/common/PagedList";
import PeriodStepper from "../../components/common/PeriodStepper";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import useFormatters from "../../i18n/useFormatters";
import { spacing } from "../../styles/theme";
import { addPeriodMonths, getMonthRange, toPeriod } from "../../utils/dates";
import { foldText } from "../../utils/text";
import ExpenseRow from "./ExpenseRow";
import ExpenseSheet from "./ExpenseSheet";
import MonthSummary from "./MonthSummary";

function MonthScreen({ navigation, initialExpense }) {
  const { t } = useTranslation();
  const { formatPeriod, getToday } = useFormatters();
  const today = getToday();
  const [period, setPeriod] = useState(toPeriod(initialExpense?.date ?? today));
  const [category, setCategory] = useState(null);
  const [sheet, setSheet] = useState(initialExpense && { expense: initialExpense });
  const query = useExpenses({ period, category });
  const categoryOptions = useExpenseCategories().items.map((name) => ({
    value: name,
    label: name,
  }));
  const openNewExpense = () => setSheet({});
  const editExpense = useCallback((expense) => setSheet({ expense }), []);

  function showSavedExpense(expense) {
    setPeriod(toPeriod(expense.date));
    if (category && foldText(category) !== foldText(expense.category)) setCategory(null);
  }

  return (
    <Screen
      title={t("expenses.entry.title")}
      headerRight={
        <PeriodStepper
          label={formatPeriod(period)}
          onPrevious={() => setPeriod(addPeriodMonths(period, -1))}
          onNext={() => setPeriod(addPeriodMonths(period, 1))}
        />
      }
      headerContent={
        categoryOptions.length > 0 && (
          <ChipRow>
            <FilterChip
              label={t("expenses.fields.category")}
              options={categoryOptions}
              value={category}
              onChange={setCategory}
            />
            <Chip
              icon="document-text-outline"
              label={t("expenses.openReport")}
              onPress={() =>
                navigation.push("Report", {
                  reportId: "expenses-monthly",
                  filters: { ...getMonthRange(period), category },
                })
              }
            />
          </ChipRow>
        )
      }
      floatingButton={
        <FloatingButton icon="add" label={t("expenses.add")} onPress={openNewExpense} />
      }
    >
      <PagedList
        overlap
        query={query}
        dividerInset={spacing.lg}
        header={
          query.totals.length > 0 ? (
            <MonthSummary period={period} category={category} totals={query.totals} />
          ) : (
            query.items.length > 0 && (
              <Notice
                tone="neutral"
                message={t(query.firstPage ? "expenses.totalsUnavailable" : "expenses.onlyUnsent")}
              />
            )
          )
        }
        title={t("expenses.listTitle")}
        isFiltered={Boolean(category)}
        onClearFilters={() => setCategory(null)}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t("expenses.emptyTitle")}
            message={t("expenses.emptyMessage")}
            actionLabel={t("expenses.emptyAction")}
            onAction={openNewExpense}
          />
        }
        renderItem={({ item }) => <ExpenseRow expense={item} onPress={editExpense} />}
      />
      {sheet && (
        <ExpenseSheet
          expense={sheet.expense}
          defaultDate={today.startsWith(period) ? today : `${period}-01`}
          onSaved={showSavedExpense}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

/** With `expenseId`, it starts on that expense's month, with the expense open. */
export default function ExpensesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const expenseId = route.params?.expenseId;
  const [initialExpense, setInitialExpense] = useState(null);
  const query = useExpense(initialExpense ? undefined : expenseId);
  if (query.data) setInitialExpense(query.data);

  if (!expenseId || initialExpense)
    return <MonthScreen navigation={navigation} initialExpense={initialExpense} />;
  return (
    <Screen title={t("expenses.entry.title")}>
      <QueryState padded query={query}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
