import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRegister } from "../../api/auth";
import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import ChipsField from "../../components/forms/ChipsField";
import FormScreen from "../../components/forms/FormScreen";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import { LOCAL_CURRENCIES } from "../../utils/money";
import AccountFields, { ACCOUNT_DEFAULT_VALUES, buildAccount } from "./AccountFields";

// No country is preselected: a wrong one would set the agency's currencies and time zone.
const DEFAULT_VALUES = {
  ...ACCOUNT_DEFAULT_VALUES,
  agency: { name: "", country: null },
  usesDollars: false,
};

function buildRegistration({ agency: { name, country }, usesDollars, ...account }) {
  const defaultCurrency = usesDollars ? "USD" : LOCAL_CURRENCIES[country];
  return { ...buildAccount(account), agency: { name: name.trim(), country, defaultCurrency } };
}

export default function CreateAgencyScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const country = useWatch({ control, name: "agency.country" });
  const submitForm = useSubmit(form, (values) => register(buildRegistration(values)));

  return (
    <FormScreen
      title={t("auth.createAgency.title")}
      submitLabel={t("auth.createAgency.submit")}
      form={form}
      onSubmit={submitForm}
    >
      <Section title={t("auth.createAgency.agency")}>
        <Card>
          <TextField
            control={control}
            name="agency.name"
            type="name"
            label={t("auth.createAgency.name")}
            required
          />
          <ChipsField
            control={control}
            name="agency.country"
            label={t("auth.createAgency.country")}
            options={Object.keys(LOCAL_CURRENCIES).map((value) => ({
              value,
              label: t(`auth.countries.${value}`),
            }))}
            required
          />
          {country && (
            <ChipsField
              control={control}
              name="usesDollars"
              label={t("auth.createAgency.currency")}
              hint={t("auth.createAgency.currencyHint")}
              options={[
                { value: false, label: t(`common.currencies.${LOCAL_CURRENCIES[country]}`) },
                { value: true, label: t("common.currencies.USD") },
              ]}
            />
          )}
        </Card>
      </Section>
      <AccountFields form={form} onSubmit={submitForm} />
    </FormScreen>
  );
}
