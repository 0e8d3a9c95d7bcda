import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateClient, useDuplicateClients } from "../../api/clients";
import useDebouncedValue from "../../utils/useDebouncedValue";
import Notice from "../common/Notice";
import FormSheet from "../forms/FormSheet";
import TextField from "../forms/TextField";
import useSubmit from "../forms/useSubmit";

function getDefaultValues(searchText) {
  const values = { name: "", phone: "", email: "" };
  if (searchText.includes("@")) return { ...values, email: searchText };
  if (/^[\d\s()+-]+$/.test(searchText)) return { ...values, phone: searchText };
  return { ...values, name: searchText };
}

function validateContact(phone, { email }) {
  return Boolean(phone.trim() || email.trim()) || "contact_required";
}

/** Creates a client from inside a picker, starting from what the user searched for. */
export default function NewClientSheet({ searchText, role, onSelect, onClose }) {
  const { t } = useTranslation();
  const createClient = useCreateClient();
  const form = useForm({ defaultValues: getDefaultValues(searchText.trim()) });
  const { control } = form;
  const phone = useDebouncedValue(useWatch({ control, name: "phone" }));
  const email = useDebouncedValue(useWatch({ control, name: "email" }));
  const [duplicate] = useDuplicateClients({ phones: [phone.trim()], email: email.trim() }).items;

  async function saveClient(values) {
    const client = {
      name: values.name.trim(),
      phones: [values.phone.trim()].filter(Boolean),
      email: values.email.trim(),
      roles: role ? [role] : [],
    };
    return { ...client, ...(await createClient(client)) };
  }

  const submitForm = useSubmit(form, saveClient, {
    fieldNames: { phones: "phone", "phones.0": "phone" },
    onSuccess: onSelect,
  });

  return (
    <FormSheet
      title={t("pickers.client.create")}
      submitLabel={t("pickers.client.save")}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField control={control} name="name" type="name" label={t("writeFields.name")} required />
      <TextField
        control={control}
        name="phone"
        type="phone"
        label={t("writeFields.phones")}
        validate={validateContact}
      />
      <TextField control={control} name="email" type="email" label={t("writeFields.email")} />
      {duplicate && (
        <Notice
          message={t("pickers.client.duplicate", { name: duplicate.name })}
          actionLabel={t("common.select")}
          onAction={() => onSelect(duplicate)}
        />
      )}
    </FormSheet>
  );
}
