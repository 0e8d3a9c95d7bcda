import { useState } from "react";
import { useTranslation } from "react-i18next";

import QuickActions from "../../../components/common/QuickActions";
import ActionSheet from "../../../components/modals/ActionSheet";
import { showToast } from "../../../components/modals/toast";
import { useServices } from "../../../services/ServicesContext";
import { useAgency } from "../../../stores/session";
import { buildCallUrl, buildWhatsAppUrl } from "../../../utils/phones";

export default function ClientActions({ client: { phones, email } }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { country } = useAgency();
  const [phoneChoices, setPhoneChoices] = useState(null);

  function openUrl(url) {
    links.openUrl(url).catch(() => showToast(t("clients.detail.noApp"), "error"));
  }

  function openWhatsApp(phone) {
    const url = buildWhatsAppUrl(phone, country);
    if (url) openUrl(url);
    else showToast(t("clients.detail.incompletePhone"), "error");
  }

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
      openUrl(buildCallUrl(phone)),
    ),
    buildPhoneAction("logo-whatsapp", t("clients.detail.whatsApp"), openWhatsApp),
    {
      icon: "mail-outline",
      label: t("clients.detail.email"),
      disabled: !email,
      // An address may contain "?" or "&", which would otherwise start mailto's header fields.
      onPress: () => openUrl(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`),
    },
  ];

  return (
    <>
      <QuickActions actions={actions} />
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
