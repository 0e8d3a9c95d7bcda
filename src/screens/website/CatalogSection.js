import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSetCatalogEnabled } from "../../api/website";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import Section from "../../components/common/Section";
import SwitchRow from "../../components/forms/SwitchRow";
import useAction from "../../components/modals/useAction";
import { useAgency } from "../../stores/session";
import { toWhatsAppNumber } from "../../utils/phones";
import LinkPanel from "./LinkPanel";

/** `catalogUrl` is null while the catalogue is off. */
export default function CatalogSection({ catalogUrl }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, country } = useAgency();
  const isEnabled = Boolean(catalogUrl);
  const [setEnabled, isSaving] = useAction(useSetCatalogEnabled(), {
    confirmation: isEnabled && {
      title: t("website.catalog.disableTitle"),
      message: t("website.catalog.disableMessage"),
      confirmLabel: t("website.catalog.disable"),
      isDestructive: true,
    },
    successMessage: t(isEnabled ? "website.catalog.disabled" : "website.catalog.enabled"),
  });

  return (
    <Section title={t("website.catalog.title")}>
      <Card>
        <SwitchRow
          label={t("website.catalog.switch")}
          hint={t("website.catalog.hint")}
          value={isEnabled}
          disabled={isSaving}
          onChange={setEnabled}
        />
        {isEnabled && <LinkPanel url={catalogUrl} />}
      </Card>
      {isEnabled && !toWhatsAppNumber(phone ?? "", country) && (
        <Notice
          icon="logo-whatsapp"
          message={t("website.catalog.noPhone")}
          actionLabel={t("website.catalog.addPhone")}
          onAction={() => navigation.push("AgencyProfile")}
        />
      )}
    </Section>
  );
}
