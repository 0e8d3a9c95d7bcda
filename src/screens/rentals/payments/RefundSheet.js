import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { useCreateRefund } from "../../../api/payments";
import Notice from "../../../components/common/Notice";
import FormSheet from "../../../components/forms/FormSheet";
import useSubmit from "../../../components/forms/useSubmit";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";
import PaymentFields from "./PaymentFields";

export default function RefundSheet({ lease, onClose }) {
  const { t, formatMoney, getToday } = useTextContext();
  const navigation = useNavigation();
  const createRefund = useCreateRefund();
  const form = useForm({ defaultValues: { paidOn: getToday(), method: "transfer" } });
  const submitRefund = useSubmit(form, (values) => createRefund(lease, values), {
    successMessage: t("rentals.refund.saved"),
    onSuccess({ id }) {
      onClose();
      navigation.navigate("Receipt", { paymentId: id });
    },
  });
  return (
    <FormSheet
      title={t("rentals.chargeTitles.refund")}
      subtitle={joinParts([lease.tenantName, formatMoney(lease.refundableCredit, lease.currency)])}
      submitLabel={t("rentals.payment.submit")}
      form={form}
      onSubmit={submitRefund}
      onClose={onClose}
    >
      <Notice tone="primary" message={t("rentals.refund.message")} />
      {lease.balance > 0 && (
        <Notice
          message={t("rentals.refund.debt", { amount: formatMoney(lease.balance, lease.currency) })}
        />
      )}
      <PaymentFields control={form.control} />
    </FormSheet>
  );
}
