import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMembers } from "../../../api/members";
import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import PagedList from "../../../components/common/PagedList";
import Screen from "../../../components/common/Screen";
import InviteSheet from "../../more/InviteSheet";
import InvitesSection from "./InvitesSection";
import MemberMenu from "./MemberMenu";
import MemberRow from "./MemberRow";

export default function StaffScreen() {
  const { t } = useTranslation();
  const query = useMembers();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMemberId, setSelectedMemberId] = useState(null);
  const members = [...query.items].sort((a, b) => b.active - a.active);
  const selectedMember = members.find(({ id }) => id === selectedMemberId);

  return (
    <Screen
      title={t("settings.staff.title")}
      actionBar={
        <ActionBar>
          <Button
            icon="person-add-outline"
            title={t("settings.staff.invite")}
            onPress={() => setIsInviting(true)}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={{ ...query, items: members }}
        getGroupTitle={({ active }) =>
          t(active ? "settings.staff.active" : "settings.staff.inactive")
        }
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={() => setSelectedMemberId(item.id)} />
        )}
        ListFooterComponent={<InvitesSection />}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberMenu
          member={selectedMember}
          members={members}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
    </Screen>
  );
}
