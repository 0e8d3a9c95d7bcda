import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import { useCreatePayment } from "../../../api/payments";
import Button from "../../../components/common/Button";
import Notice from "../../../components/common/Notice";
import AmountField from "../../../components/forms/AmountField";
import FormSheet from "../../../components/forms/FormSheet";
import SwitchField from "../../../components/forms/SwitchField";
import useSubmit from "../../../components/forms/useSubmit";
import { useIsOnline } from "../../../offline/DataContext";
import { roundDecimal } from "../../../utils/money";
import { PESOS_BY_UNIT, formatChargeTitle, formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import useTextContext from "../useTextContext";
import ExchangeRateField from "./ExchangeRateField";
import PaymentFields from "./PaymentFields";
import QuotePanel from "./QuotePanel";
import usePaymentForm from "./usePaymentForm";

function PaymentRateField({ control, currency }) {
  const { t, formatMoney } = useTextContext();
  const [amount, rate] = useWatch({ control, name: ["amount", "exchangeRate"] });
  const pesos = amount > 0 && rate > 0 && formatMoney(amount * rate, PESOS_BY_UNIT[currency]);
  const hint = pesos ? t("rentals.payment.pesos", { amount: pesos }) : undefined;
  return <ExchangeRateField control={control} currency={currency} hint={hint} />;
}

export default function PaymentSheet({ charge, hidesChargeLink = false, onClose }) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createPayment = useCreatePayment();
  const { form, quote, balance, waiveInterest, isInterestUnknown, isAwaitingQuote } =
    usePaymentForm(charge);
  const { control } = form;

  const submitPayment = useSubmit(
    form,
    (values) =>
      createPayment(charge, values, Math.max(roundDecimal(balance - values.amount, 4), 0)),
    {
      successMessage: t("rentals.payment.saved"),
      onSuccess({ id, isPending }) {
        onClose();
        if (!isPending) navigation.navigate("Receipt", { paymentId: id });
      },
    },
  );

  function openCharge() {
    onClose();
    navigation.navigate("ChargeDetail", { chargeId: charge.id });
  }

  const validateAmount = (amount) =>
    amount <= balance || (isInterestUnknown && !waiveInterest) || "amount_above_balance";

  return (
    <FormSheet
      title={t("rentals.payment.title")}
      subtitle={joinParts([
        formatLeaseAddress(charge),
        formatChargeTitle(charge, context),
        charge.tenantName,
      ])}
      form={form}
      submitLabel={t(isOnline ? "rentals.payment.submit" : "rentals.payment.submitOffline")}
      isLoading={isAwaitingQuote}
      onSubmit={submitPayment}
      onClose={onClose}
      secondaryAction={
        !hidesChargeLink && (
          <Button variant="text" title={t("rentals.payment.openCharge")} onPress={openCharge} />
        )
      }
    >
      <QuotePanel charge={charge} quote={quote} balance={balance} waiveInterest={waiveInterest} />
      {charge.isPending && <Notice message={t("rentals.payment.hasUnsentChanges")} />}
      {isInterestUnknown && !isAwaitingQuote && !waiveInterest && (
        <Notice message={t("rentals.payment.interestUnknown")} />
      )}
      <AmountField
        control={control}
        name="amount"
        label={t("rentals.fields.amount")}
        currency={charge.currency}
        required
        validate={validateAmount}
      />
      {charge.currency in PESOS_BY_UNIT && (
        <PaymentRateField control={control} currency={charge.currency} />
      )}
      <PaymentFields control={control} />
      {(quote?.interest > 0 || isInterestUnknown || waiveInterest) && (
        <SwitchField control={control} name="waiveInterest" label={t("rentals.payment.waive")} />
      )}
    </FormSheet>
  );
}
