import { useTranslation } from "react-i18next";

import usePropertyText from "../../components/records/usePropertyText";
import { useSession } from "../../stores/session";
import { getFirstName, joinParts } from "../../utils/text";

/** The prefilled mail and chat message that present `property` to `client`, who is optional. */
export default function useSheetMessages({ property, client }) {
  const { t } = useTranslation();
  const { member, agency } = useSession();
  const { formatAddress, formatListing, formatTypeAndOperation } = usePropertyText();
  const greeting = client
    ? t("sheets.message.namedGreeting", { name: getFirstName(client.name) })
    : t("sheets.message.greeting");
  const signature = joinParts([member?.name, agency?.name]);

  return {
    mailValues: {
      recipient: client?.email ?? "",
      subject: `${formatTypeAndOperation(property)}: ${formatAddress(property)}`,
      message: `${greeting} ${t("sheets.message.mail")}\n\n${signature}`,
    },
    formatLinkMessage: (url) =>
      `${greeting} ${t("sheets.message.chat")}\n\n${formatListing(property)}\n${url}\n\n${signature}`,
    chatMessage: `${greeting} ${t("sheets.message.chat")}\n\n${formatListing(property)}\n\n${signature}`,
  };
}
