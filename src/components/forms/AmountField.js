import { useController } from "react-hook-form";

import { useLocale } from "../../i18n/LocaleContext";
import AmountInput from "./AmountInput";

function SelectableCurrencyAmount({ currencyName, currencies, ...inputProps }) {
  const { enabledCurrencies } = useLocale();
  const { field, fieldState } = useController({ control: inputProps.control, name: currencyName });
  return (
    <AmountInput
      currency={field.value}
      currencies={currencies ?? enabledCurrencies}
      currencyErrorText={fieldState.error?.message}
      onChangeCurrency={field.onChange}
      {...inputProps}
    />
  );
}

/**
 * The value is a number or null. Pass `currencyName`, the form field that holds a selectable
 * currency, or a fixed `currency`. Zero is refused without `allowZero`.
 */
export default function AmountField(fieldProps) {
  return fieldProps.currencyName ? (
    <SelectableCurrencyAmount {...fieldProps} />
  ) : (
    <AmountInput {...fieldProps} />
  );
}
