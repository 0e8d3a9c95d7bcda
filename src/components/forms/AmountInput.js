import { useRef, useState } from "react";

import { useLocale } from "../../i18n/LocaleContext";
import { formatNumberInput, parseAmountInput, regroupAmountText } from "../../utils/amountInput";
import { getDecimalCount, roundDecimal } from "../../utils/money";
import CurrencyButton from "./CurrencyButton";
import Input from "./Input";
import KeyboardToggle from "./KeyboardToggle";
import useField from "./useField";
import useNumberText from "./useNumberText";

const MAX_AMOUNT = 1e11;

export default function AmountInput({
  control,
  name,
  required,
  validate,
  rules,
  currency,
  currencies,
  currencyErrorText,
  onChangeCurrency,
  allowZero = false,
  ...inputProps
}) {
  const { localCurrency } = useLocale();
  const hasOtherCurrencyRef = useRef(false);
  const inputRef = useRef(null);
  const [hasLetterKeys, setHasLetterKeys] = useState(false);

  function validateAmount(amount) {
    if (Number.isNaN(amount)) {
      return hasOtherCurrencyRef.current ? "amount_in_other_currency" : "invalid_amount";
    }
    if (allowZero && amount < 0) return "must_not_be_negative";
    if (!allowZero && amount <= 0) return "must_be_positive";
    if (amount > MAX_AMOUNT) return "too_large";
    return roundDecimal(amount, getDecimalCount(currency)) === amount || "too_many_decimals";
  }

  const { value, onChange, onBlur, registerInput, errorText } = useField(
    { control, name, required, validate, rules },
    validateAmount,
  );
  const { text, setText, normalizeText } = useNumberText(value, formatNumberInput);

  function handleChangeText(typedText) {
    const nextText = regroupAmountText(text, typedText);
    const parsed = parseAmountInput(nextText, localCurrency);
    const hasOtherCurrency = Boolean(parsed?.currency) && parsed.currency !== currency;
    const amount = parsed && (!hasOtherCurrency || onChangeCurrency) ? parsed.amount : NaN;
    if (hasOtherCurrency) onChangeCurrency?.(parsed.currency);
    hasOtherCurrencyRef.current = hasOtherCurrency;
    setText(nextText, amount);
    onChange(amount);
  }

  function handleSelectCurrency(selectedCurrency) {
    normalizeText();
    onChangeCurrency(selectedCurrency);
  }

  function toggleKeyboard() {
    setHasLetterKeys(!hasLetterKeys);
    inputRef.current.focus();
  }

  return (
    <Input
      ref={(input) => {
        inputRef.current = input;
        registerInput(input);
      }}
      value={text}
      errorText={errorText || currencyErrorText}
      autoCorrect={false}
      autoCapitalize="none"
      keyboardType={hasLetterKeys ? "default" : "decimal-pad"}
      maxLength={40}
      left={
        <CurrencyButton
          currency={currency}
          currencies={currencies}
          onSelect={onChangeCurrency && handleSelectCurrency}
        />
      }
      right={
        onChangeCurrency && (
          <KeyboardToggle hasLetterKeys={hasLetterKeys} onPress={toggleKeyboard} />
        )
      }
      onChangeText={handleChangeText}
      onBlur={() => {
        normalizeText();
        onBlur();
      }}
      {...inputProps}
    />
  );
}
