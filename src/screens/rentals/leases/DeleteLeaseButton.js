import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeleteLease } from "../../../api/leases";
import Button from "../../../components/common/Button";
import useAction from "../../../components/modals/useAction";
import { goBackIfFocused } from "../../../navigation/goBackIfFocused";

export default function DeleteLeaseButton({ lease }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteLease = useDeleteLease();
  const [confirmDeletion] = useAction(() => deleteLease(lease), {
    confirmation: {
      title: t("rentals.detail.deleteTitle"),
      message: t("rentals.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("rentals.detail.deleted"),
    onSuccess: () => goBackIfFocused(navigation),
  });
  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      title={t("rentals.detail.delete")}
      onPress={confirmDeletion}
    />
  );
}
