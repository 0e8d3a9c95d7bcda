import { useCanServerSendMail } from "../../api/mailMessages";
import { useCreatePropertyLink } from "../../api/website";
import usePhoneLinks from "../../components/records/usePhoneLinks";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";
import { toWhatsAppNumber } from "../../utils/phones";
import { isOnMarket } from "../../utils/properties";
import useSheetDocument from "./useSheetDocument";
import useSheetMessages from "./useSheetMessages";

/**
 * The ways to send the sheet of `property`. An option is labelled by `sheets.options.<name>`. When
 * its `send()` resolves true, the sending enters the timeline of `client` under `channel`.
 */
export default function useSendOptions({ property, client, onComposeMail }) {
  const { country } = useAgency();
  const { openUrl, openWhatsApp } = usePhoneLinks();
  const { printSheet, sharePdf, openDraft } = useSheetDocument(property);
  const { mailValues, chatMessage, formatLinkMessage } = useSheetMessages({ property, client });
  const canServerSendMail = useCanServerSendMail();
  const createLink = useCreatePropertyLink();
  const { sharing } = useServices();
  const phone = client?.phones.find((candidate) => toWhatsAppNumber(candidate, country));

  /** Without a number, WhatsApp asks for the chat. */
  function sendByWhatsApp(message) {
    if (phone) return openWhatsApp(phone, message);
    return openUrl(`https://wa.me/?text=${encodeURIComponent(message)}`);
  }

  async function sendLink() {
    const message = formatLinkMessage((await createLink(property)).url);
    if (phone) return openWhatsApp(phone, message);
    const result = await sharing.shareText(message);
    return result?.action !== "dismissedAction";
  }

  return [
    isOnMarket(property) && { name: "link", icon: "link-outline", channel: "link", send: sendLink },
    {
      name: "whatsApp",
      icon: "logo-whatsapp",
      channel: "whatsApp",
      send: () => sendByWhatsApp(chatMessage),
    },
    { name: "pdf", icon: "document-text-outline", channel: "pdf", send: sharePdf },
    canServerSendMail && { name: "mail", icon: "send-outline", send: onComposeMail },
    { name: "draft", icon: "mail-outline", channel: "mail", send: () => openDraft(mailValues) },
    { name: "print", icon: "print-outline", channel: "print", send: printSheet },
  ].filter(Boolean);
}
