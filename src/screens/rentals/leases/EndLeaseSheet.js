import { useForm } from "react-hook-form";

import { useEndLease } from "../../../api/leases";
import SummaryPanel from "../../../components/common/SummaryPanel";
import AmountField from "../../../components/forms/AmountField";
import DateField from "../../../components/forms/DateField";
import FormSheet from "../../../components/forms/FormSheet";
import useSubmit from "../../../components/forms/useSubmit";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";

export default function EndLeaseSheet({ lease, charges, onClose }) {
  const { t, formatMoney, getToday } = useTextContext();
  const endLease = useEndLease();
  const today = getToday();
  // Ending again replaces the unpaid penalty, so changing only the date must send it back.
  const penalty = charges.find(({ kind, paid }) => kind === "penalty" && !paid)?.rent ?? null;
  const form = useForm({
    defaultValues: { endedOn: lease.endedOn ?? [today, lease.end].sort()[0], penalty },
  });
  const submitEnd = useSubmit(form, (values) => endLease(lease, values), {
    successMessage: t("common.saved"),
    onSuccess: onClose,
  });
  const lines = [
    { label: t("rentals.detail.balance"), value: formatMoney(lease.balance, lease.currency) },
    lease.deposit > 0 && {
      label: t("rentals.end.deposit"),
      value: formatMoney(lease.deposit, lease.depositCurrency),
    },
  ];

  return (
    <FormSheet
      title={t("rentals.end.title")}
      subtitle={joinParts([formatLeaseAddress(lease), lease.tenantName])}
      submitLabel={t("rentals.end.title")}
      form={form}
      onSubmit={submitEnd}
      onClose={onClose}
    >
      <SummaryPanel lines={lines.filter(Boolean)} />
      <DateField
        control={form.control}
        name="endedOn"
        label={t("rentals.fields.endedOn")}
        hint={t("rentals.end.hint")}
        minimumDate={[today, lease.start].sort()[0]}
        maximumDate={[today, lease.end].sort()[1]}
        required
      />
      <AmountField
        control={form.control}
        name="penalty"
        label={t("rentals.fields.penalty")}
        currency={lease.currency}
        allowZero
      />
    </FormSheet>
  );
}
