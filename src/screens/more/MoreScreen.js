import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../components/common/Avatar";
import Badge from "../../components/common/Badge";
import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { useSession } from "../../stores/session";
import { spacing } from "../../styles/theme";
import SignOutButton from "../auth/SignOutButton";
import EntrySection from "./EntrySection";
import { moreSections } from "./moreSections";

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, agency } = useSession();
  return (
    <Screen title={t("navigation.tabs.More")}>
      <ScrollContent overlap>
        <RowGroup>
          <ListRow
            hasChevron
            onPress={() => navigation.navigate("Profile")}
            left={<Avatar isOwn name={member.name} size={56} />}
            title={member.name}
            subtitle={`${agency.name}\n${member.email}`}
          >
            <Badge label={t(`more.roles.${member.role}.name`)} style={styles.role} />
          </ListRow>
        </RowGroup>
        {moreSections.map((section) => (
          <EntrySection key={section.titleKey} {...section} />
        ))}
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  role: { alignSelf: "flex-start", marginTop: spacing.xs },
});
