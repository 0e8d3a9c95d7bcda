import { useState } from "react";

import { useCharge } from "../../../api/charges";
import ActionBar from "../../../components/common/ActionBar";
import Button from "../../../components/common/Button";
import ListRow from "../../../components/common/ListRow";
import QueryState from "../../../components/common/QueryState";
import RowGroup from "../../../components/common/RowGroup";
import Screen from "../../../components/common/Screen";
import ScrollContent from "../../../components/common/ScrollContent";
import useTextContext from "../../../i18n/useTextContext";
import { formatChargeTitle, formatLeaseAddress } from "../../../utils/rentals";
import PaymentSheet from "../payments/PaymentSheet";
import PaymentsSection from "../payments/PaymentsSection";
import useTenantMessages from "../useTenantMessages";
import ChargePanel from "./ChargePanel";
import LinesSection from "./LinesSection";

export default function ChargeDetailScreen({ navigation, route }) {
  const context = useTextContext();
  const { t } = context;
  const { sendChargeReminder } = useTenantMessages();
  const query = useCharge(route.params.chargeId);
  const [isPaying, setIsPaying] = useState(false);
  const charge = query.data;

  const actionBar = charge?.balance > 0 && (
    <ActionBar>
      {charge.status === "overdue" && (
        <Button
          variant="inverse"
          icon="logo-whatsapp"
          title={t("rentals.remind")}
          onPress={() => sendChargeReminder(charge)}
        />
      )}
      <Button title={t("rentals.payment.title")} onPress={() => setIsPaying(true)} />
    </ActionBar>
  );

  return (
    <Screen
      title={charge ? formatChargeTitle(charge, context) : t("rentals.charge.name")}
      actionBar={actionBar}
    >
      <ScrollContent overlap={Boolean(charge)} onRefresh={query.refresh}>
        <QueryState query={query}>
          {() => (
            <>
              <ChargePanel charge={charge} />
              <RowGroup>
                <ListRow
                  hasChevron
                  icon="key-outline"
                  title={formatLeaseAddress(charge)}
                  subtitle={charge.tenantName}
                  onPress={() => navigation.navigate("LeaseDetail", { leaseId: charge.leaseId })}
                />
              </RowGroup>
              {charge.status !== "void" && charge.kind !== "refund" && (
                <LinesSection charge={charge} />
              )}
              <PaymentsSection filters={{ chargeId: charge.id }} />
            </>
          )}
        </QueryState>
      </ScrollContent>
      {isPaying && charge && (
        <PaymentSheet charge={charge} hidesChargeLink onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
