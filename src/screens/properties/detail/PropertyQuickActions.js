import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import QuickActions from "../../../components/common/QuickActions";
import { useHasPermission } from "../../../stores/session";
import { isOnMarket } from "../../../utils/properties";
import CallSheet from "../../calls/CallSheet";
import CostSheet from "../../costs/CostSheet";
import PlaceSignboardSheet from "../../signboards/PlaceSignboardSheet";

// The tab that lists the record that each sheet creates.
const TABS_BY_SHEET = { call: "activity", signboard: "management", cost: "management" };

export default function PropertyQuickActions({ property, onSelectTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSell = useHasPermission("sales");
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const propertyId = property.id;
  const isAppraisal = property.status === "appraisal";
  const itemType = isAppraisal ? "appraisal" : "visit";

  function openSheet(name) {
    setSheetName(name);
    onSelectTab(TABS_BY_SHEET[name]);
  }

  const actions = [
    {
      icon: "calendar-outline",
      label: t("agenda.types.visit"),
      onPress: () => navigation.push("AgendaItemForm", { propertyId, type: itemType }),
    },
    {
      icon: "call-outline",
      label: t("agenda.types.call"),
      onPress: () => openSheet("call"),
    },
    canSell &&
      isAppraisal && {
        icon: "calculator-outline",
        label: t("appraisals.action"),
        onPress: () => navigation.push("AppraisalForm", { propertyId }),
      },
    canSell &&
      isOnMarket(property) && {
        icon: "pricetag-outline",
        label: t("deals.stages.offer"),
        onPress: () => navigation.push("DealForm", { propertyId }),
      },
    canSell && {
      icon: "flag-outline",
      label: t("signboards.action"),
      onPress: () => openSheet("signboard"),
    },
    { icon: "cash-outline", label: t("costs.action"), onPress: () => openSheet("cost") },
  ];

  return (
    <>
      <QuickActions actions={actions} />
      {sheetName === "call" && <CallSheet defaults={{ propertyId }} onClose={closeSheet} />}
      {sheetName === "signboard" && (
        <PlaceSignboardSheet property={property} onClose={closeSheet} />
      )}
      {sheetName === "cost" && <CostSheet property={property} onClose={closeSheet} />}
    </>
  );
}
