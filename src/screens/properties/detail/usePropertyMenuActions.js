import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeleteProperty } from "../../../api/properties";
import useAction from "../../../components/modals/useAction";
import { goBackIfFocused } from "../../../navigation/goBackIfFocused";
import { useHasPermission } from "../../../stores/session";

export default function usePropertyMenuActions(property) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canDelete = useHasPermission("deleteProperty");
  const [deleteProperty] = useAction(useDeleteProperty(), {
    confirmation: {
      title: t("properties.detail.deleteTitle", { address: property.address }),
      message: t("properties.detail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("properties.detail.deleted"),
    onSuccess: () => goBackIfFocused(navigation),
  });

  return [
    {
      icon: "images-outline",
      label: t("properties.photos.add"),
      onPress: () => navigation.push("PropertyForm", { propertyId: property.id, photosOnly: true }),
    },
    canDelete && {
      icon: "trash-outline",
      label: t("properties.detail.delete"),
      isDestructive: true,
      onPress: () => deleteProperty(property),
    },
  ];
}
