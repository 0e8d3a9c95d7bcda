import { useForm } from "react-hook-form";

import { useCreateDeduction, useDeductibleCosts } from "../../../api/settlements";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import AmountField from "../../../components/forms/AmountField";
import FormSheet from "../../../components/forms/FormSheet";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";

export default function DeductionSheet({ settlement, onClose }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const createDeduction = useCreateDeduction();
  const costs = useDeductibleCosts(settlement.id).items;
  const form = useForm({ defaultValues: { concept: "", amount: null } });
  const outcome = { successMessage: t("rentals.deduction.saved"), onSuccess: onClose };
  const submitDeduction = useSubmit(form, (values) => createDeduction(settlement, values), outcome);
  const [deductCost] = useAction((costId) => createDeduction(settlement, { costId }), outcome);

  return (
    <FormSheet
      title={t("rentals.deduction.add")}
      subtitle={formatLeaseAddress(settlement)}
      form={form}
      onSubmit={submitDeduction}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="concept"
        label={t("rentals.fields.concept")}
        placeholder={t("rentals.deduction.placeholder")}
        maxLength={200}
        required
      />
      <AmountField
        control={form.control}
        name="amount"
        label={t("rentals.fields.amount")}
        currency={settlement.currency}
        required
      />
      {costs.length > 0 && (
        <Section title={t("rentals.deduction.costs")}>
          <RowGroup>
            {costs.map((cost) => (
              <ListRow
                key={cost.id}
                icon="add"
                title={cost.concept}
                subtitle={formatDate(cost.date)}
                value={formatMoney(cost.amount, cost.currency)}
                onPress={() => deductCost(cost.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormSheet>
  );
}
