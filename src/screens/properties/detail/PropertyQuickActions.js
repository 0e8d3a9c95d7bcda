import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import QuickActions from "../../../components/common/QuickActions";

export default function PropertyQuickActions({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propertyId = property.id;

  const actions = [
    {
      icon: "people-outline",
      label: t("properties.detail.matches"),
      onPress: () => navigation.push("Matches", { propertyId }),
    },
    {
      icon: "images-outline",
      label: t("properties.photos.title"),
      onPress: () => navigation.push("PropertyForm", { propertyId, photosOnly: true }),
    },
  ];

  return <QuickActions actions={actions} />;
}
