import { memo } from "react";

import ListRow from "../../components/common/ListRow";
import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";

function ExpenseRow({ expense, onPress }) {
  const { formatDate, formatMoney } = useFormatters();
  return (
    <ListRow
      title={expense.category}
      subtitle={joinParts([formatDate(expense.date), expense.note])}
      value={formatMoney(expense.amount, expense.currency)}
      isPending={expense.isPending}
      onPress={() => onPress(expense)}
    />
  );
}

export default memo(ExpenseRow);
