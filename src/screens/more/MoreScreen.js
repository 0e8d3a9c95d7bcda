import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../components/common/Avatar";
import Badge from "../../components/common/Badge";
import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import Section from "../../components/common/Section";
import { usePermittedItems } from "../../navigation/usePermittedItems";
import { useSession } from "../../stores/session";
import { spacing } from "../../styles/theme";
import SignOutButton from "../auth/SignOutButton";
import EntryList from "./EntryList";
import { moreSections } from "./moreSections";

function MoreSection({ titleKey, entries }) {
  const { t } = useTranslation();
  const permittedEntries = usePermittedItems(entries);
  if (permittedEntries.length === 0) return null;
  return (
    <Section title={t(titleKey)}>
      <EntryList entries={permittedEntries} />
    </Section>
  );
}

export default function MoreScreen() {
  const { t } = useTranslation();
  const { member, agency } = useSession();
  return (
    <Screen title={t("navigation.tabs.More")}>
      <ScrollContent overlap>
        <RowGroup>
          <ListRow
            left={<Avatar isOwn name={member.name} size={56} />}
            title={member.name}
            subtitle={`${agency.name}\n${member.email}`}
          >
            <Badge label={t(`more.roles.${member.role}.name`)} style={styles.role} />
          </ListRow>
        </RowGroup>
        {moreSections.map((section) => (
          <MoreSection key={section.titleKey} {...section} />
        ))}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  role: { alignSelf: "flex-start", marginTop: spacing.xs },
});
