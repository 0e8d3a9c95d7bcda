import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useClient, useCreateClient, useUpdateClient } from "../../api/clients";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import SectionLabel from "../../components/common/SectionLabel";
import ChipsField from "../../components/forms/ChipsField";
import FormScreen from "../../components/forms/FormScreen";
import SelectField from "../../components/forms/SelectField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import MemberPickerField from "../../components/records/MemberPickerField";
import { buildOptions } from "../../i18n/buildOptions";
import { useSession } from "../../stores/session";
import { buildClientBody, buildClientFormValues } from "./form/clientFormValues";
import { CLIENT_ROLES, LEAD_SOURCES } from "./clientOptions";
import ContactImportButton from "./form/ContactImportButton";
import DuplicateNotices from "./form/DuplicateNotices";
import InterestListFields from "./form/InterestListFields";
import PhoneFields from "./form/PhoneFields";

function ClientForm({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const createClient = useCreateClient();
  const updateClient = useUpdateClient();
  // Changes are computed against the record as it was opened, so a colleague's edits survive.
  const [original] = useState(client);
  const form = useForm({ defaultValues: buildClientFormValues(original, member.id) });
  const { control } = form;

  function saveClient(values) {
    const body = buildClientBody(values);
    return original ? updateClient(original, body) : createClient(body);
  }

  const submitForm = useSubmit(form, saveClient, {
    successMessage: t("clients.form.saved"),
    fieldNames: { phones: "phones.0.number" },
    onSuccess: ({ id }) =>
      original
        ? navigation.goBack()
        : navigation.replace("ClientDetail", { clientId: id, isNewRecord: true }),
  });

  return (
    <FormScreen
      form={form}
      title={t(original ? "clients.form.editTitle" : "clients.form.newTitle")}
      onSubmit={submitForm}
    >
      {!original && <ContactImportButton form={form} />}
      <TextField
        required
        control={control}
        name="name"
        type="name"
        label={t("clients.fields.name")}
      />
      <PhoneFields control={control} />
      <TextField
        control={control}
        name="email"
        type="email"
        label={t("clients.fields.email")}
        rules={{ deps: "phones.0.number" }}
      />
      {!form.formState.isSubmitting && (
        <DuplicateNotices control={control} clientId={original?.id} />
      )}
      <ChipsField
        multiple
        control={control}
        name="roles"
        label={t("clients.fields.roles")}
        options={buildOptions(t, "clients.roles", CLIENT_ROLES)}
      />
      {!original && <InterestListFields form={form} />}

      <SectionLabel title={t("clients.form.otherDetails")} />
      <SelectField
        control={control}
        name="leadSource"
        label={t("clients.fields.leadSource")}
        options={buildOptions(t, "clients.leadSources", LEAD_SOURCES)}
      />
      <MemberPickerField control={control} name="agentId" label={t("clients.fields.agent")} />
      <TextField control={control} name="taxId" type="code" label={t("clients.fields.taxId")} />
      <TextField multiline control={control} name="notes" label={t("clients.fields.notes")} />
    </FormScreen>
  );
}

export default function ClientFormScreen({ route }) {
  const { t } = useTranslation();
  const clientId = route.params?.clientId;
  const query = useClient(clientId);

  if (!clientId || query.data) return <ClientForm client={query.data} />;
  return (
    <Screen title={t("clients.form.editTitle")}>
      <QueryState padded query={query} />
    </Screen>
  );
}
