import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import AppText from "../../../components/common/AppText";
import Badge from "../../../components/common/Badge";
import ListRow from "../../../components/common/ListRow";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";

function LeaseRow({ lease }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const navigation = useNavigation();
  const isActive = lease.status === "active";
  const hasDebt = lease.status === "ended" && lease.balance > 0;
  return (
    <ListRow
      icon="key-outline"
      tone={isActive ? "primary" : "neutral"}
      title={formatLeaseAddress(lease)}
      subtitle={joinParts([lease.tenantName, formatMoney(lease.currentRent, lease.currency)])}
      right={
        !isActive && <Badge tone="neutral" label={t(`rentals.leaseStatuses.${lease.status}`)} />
      }
      isPending={lease.isPending}
      onPress={() => navigation.push("LeaseDetail", { leaseId: lease.id })}
    >
      <AppText variant="caption" color={hasDebt ? "error" : "secondaryText"}>
        {hasDebt
          ? t("rentals.grid.owes", { amount: formatMoney(lease.balance, lease.currency) })
          : t("rentals.leases.term", {
              start: formatDate(lease.start),
              end: formatDate(lease.effectiveEnd),
            })}
      </AppText>
    </ListRow>
  );
}

export default memo(LeaseRow);
