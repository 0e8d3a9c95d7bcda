import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FloatingButton from "../../components/common/FloatingButton";
import ActionSheet from "../../components/modals/ActionSheet";
import { usePermittedItems } from "../../navigation/usePermittedItems";
import CallSheet from "../calls/CallSheet";

/** An action opens its `route`, or shows its `Sheet`. */
const QUICK_ACTIONS = [
  { labelKey: "calls.newTitle", icon: "call-outline", Sheet: CallSheet },
  { labelKey: "agenda.newTitle", icon: "calendar-outline", route: "AgendaItemForm" },
  { labelKey: "deals.newTitle", icon: "pricetag-outline", route: "DealForm", permission: "sales" },
  { labelKey: "today.quickAdd.property", icon: "home-outline", route: "PropertyForm" },
  { labelKey: "today.quickAdd.client", icon: "person-add-outline", route: "ClientForm" },
];

export default function QuickAddButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [sheet, setSheet] = useState(null);

  const actions = usePermittedItems(QUICK_ACTIONS).map(({ labelKey, icon, route, Sheet }) => ({
    label: t(labelKey),
    icon,
    onPress: () => (Sheet ? setSheet({ Sheet }) : navigation.navigate(route, {})),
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
      {sheet && <sheet.Sheet onClose={() => setSheet(null)} />}
    </>
  );
}
