import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import QuickActions from "../../../components/common/QuickActions";
import ActionSheet from "../../../components/modals/ActionSheet";
import usePhoneLinks from "../../../components/records/usePhoneLinks";
import { useHasPermission } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import { buildMailUrl } from "../../../utils/phones";
import useLoggedCall from "../../calls/useLoggedCall";

export default function ClientActions({ client: { id: clientId, phones, email } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openUrl, openWhatsApp } = usePhoneLinks();
  const [startCall, callSheet] = useLoggedCall();
  const canSell = useHasPermission("sales");
  const [phoneChoices, setPhoneChoices] = useState(null);

  /** With several phones, the action first asks which one to pass to `contactPhone`. */
  function buildPhoneAction(icon, label, contactPhone) {
    const choices = phones.map((phone) => ({
      icon,
      label: phone,
      onPress: () => contactPhone(phone),
    }));
    const onPress = choices.length === 1 ? choices[0].onPress : () => setPhoneChoices(choices);
    return { icon, label, onPress, disabled: phones.length === 0 };
  }

  const actions = [
    buildPhoneAction("call-outline", t("clients.detail.call"), (phone) =>
      startCall(phone, { clientId }),
    ),
    buildPhoneAction("logo-whatsapp", t("clients.detail.whatsApp"), openWhatsApp),
    {
      icon: "mail-outline",
      label: t("clients.detail.email"),
      disabled: !email,
      onPress: () => openUrl(buildMailUrl(email)),
    },
    {
      icon: "calendar-outline",
      label: t("agenda.add"),
      onPress: () => navigation.push("AgendaItemForm", { clientId }),
    },
    canSell && {
      icon: "pricetag-outline",
      label: t("deals.stages.offer"),
      onPress: () => navigation.push("DealForm", { clientId }),
    },
  ];

  return (
    <>
      <QuickActions actions={actions} style={styles.actions} />
      {callSheet}
      {phoneChoices && (
        <ActionSheet
          title={t("clients.detail.choosePhone")}
          actions={phoneChoices}
          onClose={() => setPhoneChoices(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Five actions need the card's whole width on a screen of 320.
  actions: { marginHorizontal: -spacing.md },
});
