import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeleteClient } from "../../../api/clients";
import Button from "../../../components/common/Button";
import { showToast } from "../../../components/modals/toast";
import useAction from "../../../components/modals/useAction";
import { goBackIfFocused } from "../../../navigation/goBackIfFocused";

export default function DeleteClientButton({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteClient = useDeleteClient();
  const [confirmDeletion] = useAction(() => deleteClient(client), {
    confirmation: {
      title: t("clients.detail.deleteTitle", { name: client.name }),
      message: t("clients.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("clients.detail.deleted"),
    onSuccess: () => goBackIfFocused(navigation),
  });

  // The server enforces this too, but offline its refusal would arrive much later.
  function requestDeletion() {
    if (client.propertyCount > 0) showToast(t("errors.client_owns_property"), "error");
    else confirmDeletion();
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      title={t("clients.detail.delete")}
      onPress={requestDeletion}
    />
  );
}
