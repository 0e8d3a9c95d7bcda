import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Avatar from "../../../components/common/Avatar";
import Button from "../../../components/common/Button";
import ListRow from "../../../components/common/ListRow";
import RowGroup from "../../../components/common/RowGroup";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import { useSession } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import EntrySection from "../../more/EntrySection";
import NameSheet from "./NameSheet";

const SECURITY_ENTRIES = [
  { textPrefix: "settings.password", icon: "lock-closed-outline", route: "ChangePassword" },
];

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { member, agency } = useSession();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen
      title={t("settings.profile.title")}
      headerContent={
        <View style={styles.identity}>
          <Avatar isOwn name={member.name} size={80} />
          <AppText centered variant="heading" color="inverseText">
            {member.name}
          </AppText>
          <AppText centered variant="caption" color="headerSecondaryText">
            {agency.name}
          </AppText>
        </View>
      }
    >
      <ScrollContent overlap>
        <RowGroup>
          <ListRow
            hasChevron
            icon="person-outline"
            title={t("auth.name")}
            subtitle={member.name}
            onPress={() => setIsEditingName(true)}
          />
          <ListRow icon="mail-outline" title={t("auth.email")} subtitle={member.email} />
          <ListRow
            icon="shield-checkmark-outline"
            title={t(`more.roles.${member.role}.name`)}
            subtitle={t(`more.roles.${member.role}.description`)}
          />
        </RowGroup>
        <EntrySection titleKey="settings.profile.security" entries={SECURITY_ENTRIES} />
        <Button
          variant="dangerText"
          icon="trash-outline"
          title={t("settings.deletion.account.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ScrollContent>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs },
});
