import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useDeleteDeduction } from "../../../api/settlements";
import Button from "../../../components/common/Button";
import DetailRow from "../../../components/common/DetailRow";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import { formatSettlementCaption } from "../../../documents/ownerStatement";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatLeaseAddress } from "../../../utils/rentals";
import RemovableAmountRow from "../RemovableAmountRow";
import DeductionSheet from "./DeductionSheet";

export default function SettlementCard({ settlement }) {
  const context = useTextContext();
  const { t, formatMoney } = context;
  const navigation = useNavigation();
  const deleteDeduction = useDeleteDeduction();
  const [isDeducting, setIsDeducting] = useState(false);
  const formatAmount = (amount) => formatMoney(amount, settlement.currency);
  const isDraft = settlement.status === "draft";

  return (
    <>
      <RowGroup dividerInset={spacing.lg}>
        <ListRow
          title={formatLeaseAddress(settlement)}
          subtitle={formatSettlementCaption(settlement, context)}
          value={formatAmount(settlement.payout)}
          onPress={() => navigation.navigate("LeaseDetail", { leaseId: settlement.leaseId })}
        />
        <DetailRow
          label={t("rentals.statement.collected")}
          value={formatAmount(settlement.collected)}
        />
        <DetailRow
          label={t("rentals.statement.commission")}
          value={formatAmount(-settlement.commission)}
        />
        {settlement.deductions.map((deduction) => (
          <RemovableAmountRow
            key={deduction.id}
            title={deduction.concept}
            value={formatAmount(-deduction.amount)}
            onRemove={isDraft ? () => deleteDeduction(settlement, deduction) : undefined}
          />
        ))}
        {isDraft && (
          <Button
            variant="text"
            icon="add"
            title={t("rentals.deduction.add")}
            onPress={() => setIsDeducting(true)}
          />
        )}
      </RowGroup>
      {isDeducting && (
        <DeductionSheet settlement={settlement} onClose={() => setIsDeducting(false)} />
      )}
    </>
  );
}
