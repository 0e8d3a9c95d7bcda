import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCharges } from "../../../api/charges";
import { useLease } from "../../../api/leases";
import QueryState from "../../../components/common/QueryState";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import PaymentsSection from "../payments/PaymentsSection";
import AccountPanel from "./AccountPanel";
import AdjustmentsSection from "./AdjustmentsSection";
import ChargesSection from "./ChargesSection";
import DeleteLeaseButton from "./DeleteLeaseButton";
import DraftPanel from "./DraftPanel";
import EndLeaseSheet from "./EndLeaseSheet";
import LeaseNotices from "./LeaseNotices";
import LeaseSettlementsSection from "./LeaseSettlementsSection";
import PartiesSection from "./PartiesSection";
import TermsSection from "./TermsSection";

function BilledLeaseSections({ lease }) {
  const [isEnding, setIsEnding] = useState(false);
  const chargesQuery = useCharges({ leaseId: lease.id });
  return (
    <>
      <AccountPanel lease={lease} charges={chargesQuery.items} onEnd={() => setIsEnding(true)} />
      <LeaseNotices lease={lease} />
      <AdjustmentsSection lease={lease} />
      <ChargesSection lease={lease} query={chargesQuery} />
      <PaymentsSection filters={{ leaseId: lease.id }} />
      <LeaseSettlementsSection leaseId={lease.id} />
      {isEnding && (
        <EndLeaseSheet
          lease={lease}
          charges={chargesQuery.items}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}

function LeaseSections({ lease }) {
  return (
    <>
      {lease.status === "draft" ? (
        <>
          <DraftPanel lease={lease} />
          <LeaseNotices lease={lease} />
        </>
      ) : (
        <BilledLeaseSections lease={lease} />
      )}
      <PartiesSection lease={lease} />
      <TermsSection lease={lease} />
      {!lease.hasPayments && <DeleteLeaseButton lease={lease} />}
    </>
  );
}

export default function LeaseDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { leaseId } = route.params;
  const query = useLease(leaseId);
  const lease = query.data;
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.push("LeaseForm", { leaseId }),
  };

  return (
    <Screen
      title={lease ? formatLeaseAddress(lease) : t("rentals.leases.name")}
      subtitle={lease && joinParts([t(`rentals.leaseStatuses.${lease.status}`), lease.tenantName])}
      headerActions={lease && !lease.isPartial && lease.status !== "ended" ? [editAction] : []}
    >
      <ScrollContent overlap={Boolean(lease)} onRefresh={query.refresh}>
        <QueryState query={query}>{() => <LeaseSections lease={lease} />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
