import { useForm, useWatch } from "react-hook-form";

import { useQuote } from "../../../api/charges";
import useFormatters from "../../../i18n/useFormatters";
import { useIsOnline } from "../../../offline/DataContext";
import { convertToPesos } from "../unitAmounts";
import useSuggestedValue from "../useSuggestedValue";

/** The payment form of `charge`, with the balance that the server quotes for the chosen date. */
export default function usePaymentForm(charge) {
  const { getToday } = useFormatters();
  const isOnline = useIsOnline();
  const form = useForm({
    defaultValues: {
      amount: charge.balance,
      currency: charge.currency,
      paidOn: getToday(),
      method: "transfer",
      waiveInterest: false,
      exchangeRate: null,
    },
  });
  const [paidOn, waiveInterest, currency, exchangeRate] = useWatch({
    control: form.control,
    name: ["paidOn", "waiveInterest", "currency", "exchangeRate"],
  });
  const { data: quote, isLoading } = useQuote(charge, paidOn);
  const quotedBalance = waiveInterest ? quote?.balanceWithoutInterest : quote?.balance;
  const balance = quotedBalance ?? charge.balance;
  const isInPesos = currency !== charge.currency;
  const pesoBalance =
    exchangeRate > 0 ? convertToPesos(balance, charge.currency, exchangeRate) : null;
  useSuggestedValue(form, "amount", isInPesos ? pesoBalance : balance);
  useSuggestedValue(form, "exchangeRate", quote?.exchangeRate ?? null);

  const canBearInterest = charge.dailyLateInterestPct > 0 && paidOn > charge.dueOn;
  const isInterestUnknown = canBearInterest && !quote;
  return {
    form,
    quote,
    balance,
    waiveInterest,
    isInPesos,
    isInterestUnknown,
    isAwaitingQuote: isInterestUnknown && isLoading && isOnline,
  };
}
