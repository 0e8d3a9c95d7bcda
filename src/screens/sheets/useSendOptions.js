import { useCanServerSendMail } from "../../api/mailMessages";
import usePhoneLinks from "../../components/records/usePhoneLinks";
import { useAgency } from "../../stores/session";
import { toWhatsAppNumber } from "../../utils/phones";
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
  const { mailValues, chatMessage } = useSheetMessages({ property, client });
  const canServerSendMail = useCanServerSendMail();

  /** Without a number, WhatsApp asks for the chat. */
  function sendByWhatsApp(message) {
    const phone = client?.phones.find((candidate) => toWhatsAppNumber(candidate, country));
    if (phone) return openWhatsApp(phone, message);
    return openUrl(`https://wa.me/?text=${encodeURIComponent(message)}`);
  }

  return [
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
