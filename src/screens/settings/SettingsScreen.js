import { useTranslation } from "react-i18next";

import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { useAgency } from "../../stores/session";
import { joinParts } from "../../utils/text";
import EntrySection from "../more/EntrySection";
import AgencyLogo from "./agency/AgencyLogo";
import { settingsSections } from "./settingsSections";

export default function SettingsScreen() {
  const { t } = useTranslation();
  const agency = useAgency();
  const subtitle = joinParts(
    [joinParts([t(`auth.countries.${agency.country}`), agency.licenceNumber]), agency.phone],
    "\n",
  );
  return (
    <Screen title={t("settings.title")}>
      <ScrollContent overlap>
        <RowGroup>
          <ListRow left={<AgencyLogo size={56} />} title={agency.name} subtitle={subtitle} />
        </RowGroup>
        {settingsSections.map((section) => (
          <EntrySection key={section.titleKey} {...section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
