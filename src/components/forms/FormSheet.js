import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "../common/Button";
import BottomSheet from "../modals/BottomSheet";
import FormError from "./FormError";
import useConfirmDiscard from "./useConfirmDiscard";

/** A short form in a sheet. Mount the component that owns `form` only while the sheet is open. */
export default function FormSheet({
  form,
  onSubmit,
  submitLabel,
  isLoading = false,
  submitVariant,
  onClose,
  secondaryAction,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function requestClose() {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      onClose={requestClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            variant={submitVariant}
            title={submitLabel ?? t("common.save")}
            isLoading={isSubmitting || isLoading}
            onPress={onSubmit}
          />
          {secondaryAction}
        </>
      }
      {...sheetProps}
    />
  );
}
