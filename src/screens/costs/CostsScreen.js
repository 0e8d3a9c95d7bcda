import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useCosts } from "../../api/costs";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import CurrencyTotals from "../../components/records/CurrencyTotals";
import useFormatters from "../../i18n/useFormatters";
import { toPeriod } from "../../utils/dates";
import CostRow from "./CostRow";
import CostSheet from "./CostSheet";

export default function CostsScreen() {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const query = useCosts();
  const [sheetProps, setSheetProps] = useState(null);
  const editCost = useCallback((cost) => setSheetProps({ cost }), []);
  const addCost = () => setSheetProps({});

  return (
    <Screen
      title={t("costs.entry.title")}
      floatingButton={<FloatingButton label={t("costs.newTitle")} onPress={addCost} />}
    >
      <PagedList
        query={query}
        header={<CurrencyTotals isListHeader label={t("costs.total")} totals={query.totals} />}
        getGroupTitle={(cost) => formatPeriod(toPeriod(cost.date))}
        renderItem={({ item: cost }) => <CostRow showsProperty cost={cost} onPress={editCost} />}
        emptyState={
          <EmptyState
            icon="cash-outline"
            title={t("costs.emptyTitle")}
            message={t("costs.emptyMessage")}
            actionIcon="add"
            actionLabel={t("costs.add")}
            onAction={addCost}
          />
        }
      />
      {sheetProps && <CostSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
