import { memo } from "react";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import useFormatters from "../../i18n/useFormatters";
import { joinParts } from "../../utils/text";

function CostRow({ cost, showsProperty, onPress }) {
  const { formatDate, formatMoney } = useFormatters();
  return (
    <ListRow
      icon="cash-outline"
      title={cost.concept}
      titleAccessory={
        <AppText bold tabular>
          {formatMoney(cost.amount, cost.currency)}
        </AppText>
      }
      subtitle={joinParts([showsProperty && cost.propertyAddress, formatDate(cost.date)])}
      isPending={cost.isPending}
      onPress={() => onPress(cost)}
    />
  );
}

export default memo(CostRow);
