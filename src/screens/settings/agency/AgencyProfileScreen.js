import { useTranslation } from "react-i18next";

import FormScreen from "../../../components/forms/FormScreen";
import SelectField from "../../../components/forms/SelectField";
import TextField from "../../../components/forms/TextField";
import { useAgency } from "../../../stores/session";
import LogoCard from "./LogoCard";
import { buildTimeZoneOptions } from "./timeZones";
import useAgencyForm from "./useAgencyForm";

const EMPTY_VALUES = { name: "", phone: "", email: "", licenceNumber: "", timeZone: null };

export default function AgencyProfileScreen() {
  const { t } = useTranslation();
  const { timeZone } = useAgency();
  const { form, submitForm } = useAgencyForm(EMPTY_VALUES);
  const { control } = form;

  return (
    <FormScreen title={t("settings.agency.title")} form={form} onSubmit={submitForm}>
      <LogoCard />
      <TextField
        required
        control={control}
        name="name"
        type="name"
        label={t("auth.createAgency.name")}
      />
      <TextField control={control} name="phone" type="phone" label={t("settings.agency.phone")} />
      <TextField control={control} name="email" type="email" label={t("auth.email")} />
      <TextField
        control={control}
        name="licenceNumber"
        type="code"
        label={t("settings.agency.licenceNumber")}
      />
      <SelectField
        required
        control={control}
        name="timeZone"
        label={t("settings.agency.timeZone")}
        hint={t("settings.agency.timeZoneHint")}
        options={buildTimeZoneOptions(t, timeZone)}
      />
    </FormScreen>
  );
}
