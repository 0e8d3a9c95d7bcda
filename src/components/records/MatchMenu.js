import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDismissMatch } from "../../api/matches";
import { useRecordSheetDelivery } from "../../api/sheets";
import { useLocale } from "../../i18n/LocaleContext";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { useServices } from "../../services/ServicesContext";
import { buildWhatsAppUrl } from "../../utils/phones";
import { getFirstName } from "../../utils/text";
import IconButton from "../common/IconButton";
import ActionSheet from "../modals/ActionSheet";
import useAction from "../modals/useAction";
import usePropertyText from "./usePropertyText";

export default function MatchMenu({ match }) {
  const { t } = useTranslation();
  const { country } = useLocale();
  const { links } = useServices();
  const openRecord = useOpenRecord();
  const { formatAddress, formatListing } = usePropertyText();
  const [isOpen, setIsOpen] = useState(false);
  const { client, property } = match;

  const message = t("properties.matches.offerMessage", {
    name: getFirstName(client.name),
    listing: formatListing(property),
  });
  const whatsAppUrl =
    isOpen && client.phones.map((phone) => buildWhatsAppUrl(phone, country, message)).find(Boolean);
  const recordDelivery = useRecordSheetDelivery();
  const [sendOffer] = useAction(async () => {
    await links.openUrl(whatsAppUrl);
    await recordDelivery({ property, client, channel: "whatsApp" });
  });
  const [dismissMatch] = useAction(useDismissMatch(), {
    confirmation: {
      title: t("properties.matches.dismissTitle"),
      message: t("properties.matches.dismissMessage", {
        address: property.address,
        name: client.name,
      }),
      confirmLabel: t("properties.matches.dismissConfirm"),
      isDestructive: true,
    },
    successMessage: t("properties.matches.dismissed"),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="secondaryText"
        label={t("properties.matches.actions", { name: client.name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={client.name}
        subtitle={formatAddress(property)}
        onClose={() => setIsOpen(false)}
        actions={[
          whatsAppUrl && {
            icon: "logo-whatsapp",
            label: t("properties.matches.offer"),
            onPress: sendOffer,
          },
          {
            icon: "person-outline",
            label: t("properties.matches.openClient"),
            onPress: () => openRecord("client", client.id),
          },
          {
            icon: "home-outline",
            label: t("properties.matches.openProperty"),
            onPress: () => openRecord("property", property.id),
          },
          {
            icon: "close-circle-outline",
            label: t("properties.matches.dismiss"),
            isDestructive: true,
            onPress: () => dismissMatch(match),
          },
        ]}
      />
    </>
  );
}
