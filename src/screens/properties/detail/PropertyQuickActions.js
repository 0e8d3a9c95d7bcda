import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import QuickActions from "../../../components/common/QuickActions";
import CallSheet from "../../calls/CallSheet";

export default function PropertyQuickActions({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLoggingCall, setIsLoggingCall] = useState(false);
  const propertyId = property.id;
  const itemType = property.status === "appraisal" ? "appraisal" : "visit";

  const actions = [
    {
      icon: "calendar-outline",
      label: t("agenda.types.visit"),
      onPress: () => navigation.push("AgendaItemForm", { propertyId, type: itemType }),
    },
    {
      icon: "call-outline",
      label: t("agenda.types.call"),
      onPress: () => setIsLoggingCall(true),
    },
  ];

  return (
    <>
      <QuickActions actions={actions} />
      {isLoggingCall && (
        <CallSheet defaults={{ propertyId }} onClose={() => setIsLoggingCall(false)} />
      )}
    </>
  );
}
