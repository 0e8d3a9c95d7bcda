import { useTranslation } from "react-i18next";

import { usePropertyLink, useRevokePropertyLink } from "../../api/website";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import useAction from "../../components/modals/useAction";
import { isOnMarket } from "../../utils/properties";
import LinkPanel from "./LinkPanel";

/** Renders nothing until "Enviar ficha" has created the property's link. */
export default function PropertyLinkSection({ property }) {
  const { t } = useTranslation();
  const url = usePropertyLink(property).data?.url;
  const [revokeLink, isRevoking] = useAction(useRevokePropertyLink(), {
    confirmation: {
      title: t("website.link.revokeTitle"),
      message: t("website.link.revokeMessage"),
      confirmLabel: t("website.link.revoke"),
      isDestructive: true,
    },
    successMessage: t("website.link.revoked"),
  });
  if (!url) return null;

  return (
    <Section title={t("website.link.title")}>
      <Card>
        <AppText color="secondaryText">
          {t(isOnMarket(property) ? "website.link.note" : "website.link.offMarket")}
        </AppText>
        {isOnMarket(property) && <LinkPanel url={url} />}
        <Button
          variant="dangerText"
          title={t("website.link.revoke")}
          isLoading={isRevoking}
          onPress={() => revokeLink(property)}
        />
      </Card>
    </Section>
  );
}
