import { useForm } from "react-hook-form";

import { useRecordPayout } from "../../../api/settlements";
import FormSheet from "../../../components/forms/FormSheet";
import useSubmit from "../../../components/forms/useSubmit";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";
import PaymentFields from "../payments/PaymentFields";

export default function PayoutSheet({ statement, onClose }) {
  const { t, formatMoney, getToday } = useTextContext();
  const recordPayout = useRecordPayout();
  const form = useForm({ defaultValues: { paidOn: getToday(), method: "transfer" } });
  const submitPayout = useSubmit(form, (values) => recordPayout(statement, values), {
    successMessage: t("common.saved"),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t("rentals.statement.markPaid")}
      subtitle={joinParts([
        statement.owner.name,
        formatMoney(statement.payout, statement.currency),
      ])}
      form={form}
      onSubmit={submitPayout}
      onClose={onClose}
    >
      <PaymentFields control={form.control} />
    </FormSheet>
  );
}
