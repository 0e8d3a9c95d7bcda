import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { normalizeValues } from "../../api/core/writes";
import FormSheet from "../../components/forms/FormSheet";
import useSubmit from "../../components/forms/useSubmit";
import { useMemberSync } from "../../offline/DataContext";
import RejectionNotice from "./RejectionNotice";
import WriteField from "./WriteField";
import { getEditableFields } from "./writeFields";

export default function EditWriteSheet({ entry, onClose }) {
  const { t, i18n } = useTranslation();
  const { queue } = useMemberSync();
  const form = useForm({ defaultValues: entry.body });
  const submitForm = useSubmit(form, (values) => queue.retry(entry, normalizeValues(values)), {
    onSuccess: onClose,
  });
  const isRejected = ({ path }) => entry.error.fields.some(({ field }) => path.startsWith(field));
  const fields = getEditableFields(entry, i18n).sort((a, b) => isRejected(b) - isRejected(a));

  return (
    <FormSheet
      title={t([`writeTypes.${entry.type}`, "offline.change"])}
      subtitle={entry.label}
      submitLabel={t("offline.saveAndSend")}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <RejectionNotice error={entry.error} />
      {fields.map((field) => (
        <WriteField key={field.path} control={form.control} field={field} />
      ))}
    </FormSheet>
  );
}
