import { useTranslation } from "react-i18next";

import { useLocale } from "../../i18n/LocaleContext";
import { useServices } from "../../services/ServicesContext";
import { buildCallUrl, buildWhatsAppUrl } from "../../utils/phones";
import { showToast } from "../modals/toast";

/** Each function resolves true once another app is open. A toast explains a failure. */
export default function usePhoneLinks() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { country } = useLocale();

  async function openUrl(url) {
    try {
      return await links.openUrl(url);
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

  return { openUrl, openWhatsApp, dialPhone: (phone) => openUrl(buildCallUrl(phone, country)) };
}
