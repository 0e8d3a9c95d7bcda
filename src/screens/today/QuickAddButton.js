import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FloatingButton from "../../components/common/FloatingButton";
import ActionSheet from "../../components/modals/ActionSheet";
import { usePermittedItems } from "../../navigation/usePermittedItems";

const QUICK_ACTIONS = [
  { labelKey: "today.quickAdd.property", icon: "home-outline", route: "PropertyForm" },
  { labelKey: "today.quickAdd.client", icon: "person-add-outline", route: "ClientForm" },
];

export default function QuickAddButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const actions = usePermittedItems(QUICK_ACTIONS).map(({ labelKey, icon, route }) => ({
    label: t(labelKey),
    icon,
    onPress: () => navigation.navigate(route, {}),
  }));

  return (
    <>
      <FloatingButton label={t("common.add")} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={t("common.add")}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
