import { useTranslation } from "react-i18next";

import Button from "../common/Button";
import useAction from "../modals/useAction";

/** Its texts are the translations `label`, `title`, `message` and `success` under `textPrefix`. */
export default function DeleteRecordButton({ textPrefix, onDelete, onSuccess }) {
  const { t } = useTranslation();
  const [confirmDeletion, isDeleting] = useAction(onDelete, {
    confirmation: {
      title: t(`${textPrefix}.title`),
      message: t(`${textPrefix}.message`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t(`${textPrefix}.success`),
    onSuccess,
  });

  return (
    <Button
      variant="dangerText"
      title={t(`${textPrefix}.label`)}
      isLoading={isDeleting}
      onPress={() => confirmDeletion()}
    />
  );
}
