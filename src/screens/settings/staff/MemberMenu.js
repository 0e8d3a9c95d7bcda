import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useUpdateMember } from "../../../api/members";
import ListRow from "../../../components/common/ListRow";
import Notice from "../../../components/common/Notice";
import BottomSheet from "../../../components/modals/BottomSheet";
import useAction from "../../../components/modals/useAction";
import { useSession } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import { isLastAdmin } from "../../../utils/roles";
import HandoverSheet from "./HandoverSheet";
import ResetCodeSheet from "./ResetCodeSheet";
import RoleSheet from "./RoleSheet";

/** The actions on one member. Each replaces the menu with its own sheet. */
export default function MemberMenu({ member, members, onClose }) {
  const { t } = useTranslation();
  const isOwn = member.id === useSession().member.id;
  const updateMember = useUpdateMember();
  const [selectedAction, setSelectedAction] = useState(null);
  const [reactivateMember] = useAction(() => updateMember(member, { active: true }), {
    successMessage: t("settings.staff.reactivated", { name: member.name }),
    onSuccess: onClose,
  });

  if (selectedAction) {
    return <selectedAction.Sheet member={member} members={members} onClose={onClose} />;
  }

  const { active } = member;
  const isLocked = isLastAdmin(member, members);
  const actions = [
    !isLocked && { name: "role", icon: "shield-checkmark-outline", Sheet: RoleSheet },
    active && !isOwn && { name: "resetCode", icon: "key-outline", Sheet: ResetCodeSheet },
    active &&
      !isOwn && {
        name: "deactivate",
        icon: "person-remove-outline",
        Sheet: HandoverSheet,
        tone: "error",
      },
    !active && { name: "handover", icon: "swap-horizontal-outline", Sheet: HandoverSheet },
    !active && { name: "reactivate", icon: "person-add-outline", onPress: reactivateMember },
  ];

  return (
    <BottomSheet
      title={member.name}
      subtitle={member.email}
      onClose={onClose}
      contentStyle={!isLocked && styles.menu}
    >
      {isLocked && <Notice tone="primary" message={t("settings.staff.lastAdmin")} />}
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.name}
          icon={action.icon}
          tone={action.tone}
          title={t(`settings.staff.actions.${action.name}.title`)}
          titleColor={action.tone}
          subtitle={t(`settings.staff.actions.${action.name}.description`)}
          onPress={action.onPress ?? (() => setSelectedAction(action))}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  menu: { gap: 0, paddingHorizontal: spacing.sm },
});
