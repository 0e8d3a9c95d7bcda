import { useTranslation } from "react-i18next";

import usePhoneLinks from "../../components/records/usePhoneLinks";
import { buildMailUrl, buildWhatsAppUrl } from "../../utils/phones";

/** The ways to reach a partner `agency`, as `{icon, label, onPress}`, each falsy if unavailable. */
export default function useContactActions(agency, message) {
  const { t } = useTranslation();
  const { openUrl, dialPhone } = usePhoneLinks();
  const { phone, email, country } = agency;
  // The partner may be in another country than the member.
  const whatsAppUrl = phone && buildWhatsAppUrl(phone, country, message);

  return {
    call: phone && {
      icon: "call-outline",
      label: t("sharing.contact.call"),
      onPress: () => dialPhone(phone),
    },
    whatsApp: whatsAppUrl && {
      icon: "logo-whatsapp",
      label: t("sharing.contact.whatsApp"),
      onPress: () => openUrl(whatsAppUrl),
    },
    email: email && {
      icon: "mail-outline",
      label: t("sharing.contact.email"),
      onPress: () => openUrl(buildMailUrl(email, message)),
    },
  };
}
