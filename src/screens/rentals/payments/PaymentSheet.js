import { useNavigation } from "@react-navigation/native";

import { useCreatePayment } from "../../../api/payments";
import Button from "../../../components/common/Button";
import Notice from "../../../components/common/Notice";
import FormSheet from "../../../components/forms/FormSheet";
import SwitchField from "../../../components/forms/SwitchField";
import useSubmit from "../../../components/forms/useSubmit";
import useTextContext from "../../../i18n/useTextContext";
import { useIsOnline } from "../../../offline/DataContext";
import { roundDecimal } from "../../../utils/money";
import { PESOS_BY_UNIT, formatChargeTitle, formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import ChargeAmountField from "../ChargeAmountField";
import { convertToChargeCurrency } from "../unitAmounts";
import PaymentFields from "./PaymentFields";
import PaymentRateField from "./PaymentRateField";
import QuotePanel from "./QuotePanel";
import usePaymentForm from "./usePaymentForm";

export default function PaymentSheet({ charge, hidesChargeLink = false, onClose }) {
  const context = useTextContext();
  const { t } = context;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createPayment = useCreatePayment();
  const { form, quote, balance, waiveInterest, isInPesos, isInterestUnknown, isAwaitingQuote } =
    usePaymentForm(charge);
  const { control } = form;
  const getChargeAmount = () => convertToChargeCurrency(form.getValues(), charge.currency, balance);

  function savePayment({ currency, ...values }) {
    const amount = getChargeAmount();
    const settledAmount = currency === charge.currency ? undefined : values.amount;
    const remainingBalance = Math.max(roundDecimal(balance - amount, 4), 0);
    return createPayment(charge, { ...values, amount, settledAmount }, remainingBalance);
  }

  const submitPayment = useSubmit(form, savePayment, {
    successMessage: t("rentals.payment.saved"),
    onSuccess({ id, isPending }) {
      onClose();
      if (!isPending) navigation.navigate("Receipt", { paymentId: id });
    },
  });

  function openCharge() {
    onClose();
    navigation.navigate("ChargeDetail", { chargeId: charge.id });
  }

  function validateAmount() {
    // Without a rate there is nothing to compare; the rate field reports that.
    if (isInPesos && !(form.getValues("exchangeRate") > 0)) return true;
    const isAccepted = getChargeAmount() <= balance || (isInterestUnknown && !waiveInterest);
    return isAccepted || "amount_above_balance";
  }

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
      <ChargeAmountField form={form} currency={charge.currency} validate={validateAmount} />
      {charge.currency in PESOS_BY_UNIT && (
        <PaymentRateField control={control} unit={charge.currency} balance={balance} />
      )}
      <PaymentFields control={control} />
      {(quote?.interest > 0 || isInterestUnknown || waiveInterest) && (
        <SwitchField control={control} name="waiveInterest" label={t("rentals.payment.waive")} />
      )}
    </FormSheet>
  );
}
