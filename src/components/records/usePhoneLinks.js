import { useTranslation } from "react-i18next";

import { useLocale } from "../../i18n/LocaleContext";
import { useServices } from "../../services/ServicesContext";
import { buildCallUrl, buildWhatsAppUrl } from "../../utils/phones";
import { showToast } from "../modals/toast";

/** Each function opens another app and resolves true, or explains in a toast why it cannot. */
export default function usePhoneLinks() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { country } = useLocale();

  async function openUrl(url) {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      showToast(t("clients.detail.noApp"), "error");
      return false;
    }
  }

  async function openWhatsApp(phone, message) {
    const url = buildWhatsAppUrl(phone, country, message);
    if (url) return openUrl(url);
    showToast(t("clients.detail.incompletePhone"), "error");
    return false;
  }

  return { openUrl, openWhatsApp, dialPhone: (phone) => openUrl(buildCallUrl(phone)) };
}
