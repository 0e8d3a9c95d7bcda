import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateNote, useDeleteNote, useUpdateNote } from "../../api/notes";
import Button from "../common/Button";
import FormSheet from "../forms/FormSheet";
import TextField from "../forms/TextField";
import useSubmit from "../forms/useSubmit";
import useAction from "../modals/useAction";

/** Edits the note of the timeline `entry`, or adds a note to the client without one. */
export default function NoteSheet({ clientId, entry, onClose }) {
  const { t } = useTranslation();
  const createNote = useCreateNote();
  const updateNote = useUpdateNote();
  const deleteNote = useDeleteNote();
  const form = useForm({ defaultValues: { text: entry?.details.text ?? "" } });

  const submit = useSubmit(
    form,
    ({ text }) =>
      entry ? updateNote(entry, text.trim()) : createNote({ clientId, text: text.trim() }),
    { successMessage: t("timeline.note.saved"), onSuccess: onClose },
  );
  const [confirmDeletion] = useAction(() => deleteNote(entry), {
    confirmation: {
      title: t("timeline.note.deleteTitle"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("timeline.note.deleted"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(entry ? "timeline.note.editTitle" : "timeline.note.newTitle")}
      onSubmit={submit}
      onClose={onClose}
      secondaryAction={
        entry && (
          <Button
            variant="dangerText"
            title={t("timeline.note.delete")}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <TextField
        required
        multiline
        autoFocus={!entry}
        control={form.control}
        name="text"
        label={t("timeline.note.label")}
        placeholder={t("timeline.note.placeholder")}
      />
    </FormSheet>
  );
}
