import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Avatar from "../../../components/common/Avatar";
import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import { useSession } from "../../../stores/session";
import { spacing } from "../../../styles/theme";

export default function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const isOwn = member.id === useSession().member.id;
  return (
    <ListRow
      hasChevron
      left={<Avatar name={member.name} isOwn={isOwn} />}
      title={isOwn ? t("settings.staff.ownName", { name: member.name }) : member.name}
      titleColor={member.active ? "text" : "secondaryText"}
      subtitle={member.email}
      onPress={onPress}
    >
      <Badge
        tone={member.active ? "primary" : "neutral"}
        label={t(`more.roles.${member.role}.name`)}
        style={styles.role}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  role: { alignSelf: "flex-start", marginTop: spacing.xs },
});
