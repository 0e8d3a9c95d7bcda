import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useVoidPayment } from "../../../api/payments";
import Notice from "../../../components/common/Notice";
import FormSheet from "../../../components/forms/FormSheet";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";
import { getReceiptTitle, isRefund } from "../../../documents/receipt";

export default function VoidSheet({ receipt, onClose }) {
  const { t } = useTranslation();
  const voidPayment = useVoidPayment();
  const form = useForm({ defaultValues: { reason: "" } });
  const submitVoid = useSubmit(form, ({ reason }) => voidPayment(receipt, reason), {
    successMessage: t("rentals.void.saved"),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t("rentals.void.title")}
      subtitle={getReceiptTitle(receipt, t)}
      submitLabel={t("rentals.void.submit")}
      form={form}
      onSubmit={submitVoid}
      onClose={onClose}
    >
      <Notice
        message={t(isRefund(receipt) ? "rentals.refund.voidMessage" : "rentals.void.message")}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t("rentals.fields.reason")}
        maxLength={200}
        required
      />
    </FormSheet>
  );
}
