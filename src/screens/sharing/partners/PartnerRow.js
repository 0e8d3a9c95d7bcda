import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRevokePartnership } from "../../../api/sharing";
import Avatar from "../../../components/common/Avatar";
import ListRow from "../../../components/common/ListRow";
import ActionSheet from "../../../components/modals/ActionSheet";
import useAction from "../../../components/modals/useAction";
import useFormatters from "../../../i18n/useFormatters";
import { useHasPermission } from "../../../stores/session";
import useContactActions from "../useContactActions";

/** An active partner, or a request that this agency sent. */
export default function PartnerRow({ partnership, onShowProperties }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isAdmin = useHasPermission("administration");
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { agency, status, updatedAt } = partnership;
  const isActive = status === "active";
  const revokeLabel = t(isActive ? "sharing.partners.revoke" : "sharing.partners.cancel");
  const [revoke] = useAction(useRevokePartnership(), {
    confirmation: isActive && {
      title: t("sharing.partners.revokeTitle", { name: agency.name }),
      message: t("sharing.partners.revokeMessage"),
      confirmLabel: revokeLabel,
      isDestructive: true,
    },
    successMessage: t(isActive ? "sharing.partners.revoked" : "sharing.partners.cancelled"),
  });
  const actions = [
    isActive && {
      icon: "home-outline",
      label: t("sharing.partners.seeProperties"),
      onPress: () => onShowProperties(agency),
    },
    ...Object.values(useContactActions(agency)),
    isAdmin && {
      icon: "close-circle-outline",
      label: revokeLabel,
      isDestructive: true,
      onPress: () => revoke(partnership),
    },
  ];
  const hasActions = actions.some(Boolean);

  return (
    <>
      <ListRow
        left={<Avatar name={agency.name} />}
        title={agency.name}
        subtitle={t(isActive ? "sharing.partners.activeNote" : "sharing.partners.outgoingNote", {
          date: formatDate(updatedAt),
        })}
        hasChevron={hasActions}
        onPress={hasActions ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={agency.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
