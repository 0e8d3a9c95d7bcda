import { useState } from "react";

import { useDeleteChargeLine } from "../../../api/charges";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatLineTitle } from "../../../utils/rentals";
import RemovableAmountRow from "../RemovableAmountRow";
import LineSheet from "./LineSheet";

export default function LinesSection({ charge }) {
  const { t, formatMoney } = useTextContext();
  const deleteLine = useDeleteChargeLine();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section
      title={t("rentals.charge.lines")}
      actionLabel={t("common.add")}
      actionAccessibilityLabel={t("rentals.charge.addLine")}
      onAction={() => setIsAdding(true)}
    >
      <RowGroup dividerInset={spacing.lg}>
        {charge.lines.map((line) => (
          <RemovableAmountRow
            key={line.id}
            title={formatLineTitle(line, t)}
            value={formatMoney(line.amount, charge.currency)}
            isPending={line.isPending}
            onRemove={() => deleteLine(charge, line)}
          />
        ))}
        {charge.lines.length === 0 && (
          <ListRow
            icon="add"
            title={t("rentals.charge.linesEmpty")}
            onPress={() => setIsAdding(true)}
          />
        )}
      </RowGroup>
      {isAdding && <LineSheet charge={charge} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
