import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid, v5 as deriveUuid } from "uuid";

import { useSendSheetMail } from "../../api/sheets";
import Button from "../../components/common/Button";
import FormSheet from "../../components/forms/FormSheet";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import useAction from "../../components/modals/useAction";
import { useSession } from "../../stores/session";
import useSheetDocument from "./useSheetDocument";
import useSheetMessages from "./useSheetMessages";

/** Has the server mail the sheet. If it cannot, the same text goes to a draft on the phone. */
export default function SheetMailForm({ property, client, onSent, onDraftSent, onClose }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const sendSheetMail = useSendSheetMail();
  const { openDraft } = useSheetDocument(property);
  const form = useForm({ defaultValues: useSheetMessages({ property, client }).mailValues });
  const [formId] = useState(createUuid);

  function sendMail(values) {
    const idempotencyKey = deriveUuid(JSON.stringify(values), formId);
    return sendSheetMail(property, { ...values, clientId: client?.id }, idempotencyKey);
  }

  const submit = useSubmit(form, sendMail, {
    successMessage: t("sheets.mail.queued"),
    onSuccess: onSent,
  });
  const [sendDraft, isOpeningDraft] = useAction(async () => {
    if (await openDraft(form.getValues())) await onDraftSent();
  });

  return (
    <FormSheet
      form={form}
      title={t("sheets.options.mail.title")}
      subtitle={t("sheets.mail.replyTo", { email: member?.email })}
      submitLabel={t("sheets.mail.send")}
      onSubmit={submit}
      onClose={onClose}
      secondaryAction={
        <Button
          variant="text"
          title={t("sheets.options.draft.title")}
          isLoading={isOpeningDraft}
          onPress={sendDraft}
        />
      }
    >
      <TextField
        required
        type="email"
        control={form.control}
        name="recipient"
        label={t("sheets.mail.recipient")}
      />
      <TextField required control={form.control} name="subject" label={t("sheets.mail.subject")} />
      <TextField multiline control={form.control} name="message" label={t("sheets.mail.message")} />
    </FormSheet>
  );
}
