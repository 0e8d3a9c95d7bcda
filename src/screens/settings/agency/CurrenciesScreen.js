import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import Section from "../../../components/common/Section";
import ChipsField from "../../../components/forms/ChipsField";
import FieldFrame from "../../../components/forms/FieldFrame";
import FormScreen from "../../../components/forms/FormScreen";
import SwitchRow from "../../../components/forms/SwitchRow";
import { useLocale } from "../../../i18n/LocaleContext";
import { buildCurrencyOptions, getCurrencyLabel } from "../../../utils/money";
import { joinParts } from "../../../utils/text";
import { toggleItem } from "../../../utils/records";
import useAgencyForm from "./useAgencyForm";

const CURRENCIES = ["USD", "ARS", "UYU", "UYI", "CLP", "CLF", "PYG"];
const DEFAULT_FIELDS = ["defaultSaleCurrency", "defaultRentCurrency", "defaultCurrency"];
const EMPTY_VALUES = {
  enabledCurrencies: [],
  defaultSaleCurrency: null,
  defaultRentCurrency: null,
  defaultCurrency: null,
};

export default function CurrenciesScreen() {
  const { t } = useTranslation();
  const { enabledCurrencies: savedCurrencies } = useLocale();
  const { form, submitForm } = useAgencyForm(EMPTY_VALUES);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "enabledCurrencies" });
  const defaultCurrencies = useWatch({ control, name: DEFAULT_FIELDS });
  const options = buildCurrencyOptions(field.value);

  function renderSwitch(currency) {
    const isDefault = defaultCurrencies.includes(currency);
    return (
      <SwitchRow
        key={currency}
        label={t(`common.currencies.${currency}`)}
        hint={joinParts([
          getCurrencyLabel(currency),
          isDefault && t("settings.currencies.isDefault"),
        ])}
        value={field.value.includes(currency)}
        disabled={isDefault}
        onChange={() => field.onChange(toggleItem(field.value, currency))}
      />
    );
  }

  return (
    <FormScreen title={t("settings.currencies.title")} form={form} onSubmit={submitForm}>
      <Section title={t("settings.currencies.defaults")}>
        <Card>
          {DEFAULT_FIELDS.map((name) => (
            <ChipsField
              key={name}
              control={control}
              name={name}
              label={t(`settings.currencies.${name}`)}
              options={options}
            />
          ))}
        </Card>
      </Section>
      <Section title={t("settings.currencies.enabled")}>
        <Card>
          <AppText variant="caption" color="secondaryText">
            {t("settings.currencies.enabledHint")}
          </AppText>
          <FieldFrame errorText={fieldState.error?.message}>
            {[...new Set([...savedCurrencies, ...CURRENCIES])].map(renderSwitch)}
          </FieldFrame>
        </Card>
      </Section>
    </FormScreen>
  );
}
