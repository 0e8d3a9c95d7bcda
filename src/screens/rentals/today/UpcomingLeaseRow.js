import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import ListRow from "../../../components/common/ListRow";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";

/** `event` is "end" or "adjustment". */
function UpcomingLeaseRow({ lease, event }) {
  const { t, formatDate, getDayOffset } = useTextContext();
  const navigation = useNavigation();
  const endKey =
    getDayOffset(lease.effectiveEnd) < 0 ? "rentals.leases.expired" : "rentals.leases.ends";
  const eventText =
    event === "end"
      ? t(endKey, { date: formatDate(lease.effectiveEnd) })
      : t("rentals.leases.adjusts", { date: formatDate(lease.nextAdjustmentOn) });
  return (
    <ListRow
      icon={event === "end" ? "hourglass-outline" : "trending-up-outline"}
      tone={event === "end" ? "attention" : "primary"}
      title={formatLeaseAddress(lease)}
      subtitle={joinParts([eventText, lease.tenantName])}
      onPress={() => navigation.navigate("LeaseDetail", { leaseId: lease.id })}
    />
  );
}

export default memo(UpcomingLeaseRow);
