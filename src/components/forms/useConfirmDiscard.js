import { useTranslation } from "react-i18next";

import useConfirm from "../modals/useConfirm";

export default function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.form.discardTitle"),
      message: t("common.form.discardMessage"),
      confirmLabel: t("common.form.discard"),
      cancelLabel: t("common.form.keepEditing"),
      isDestructive: true,
    });
}
