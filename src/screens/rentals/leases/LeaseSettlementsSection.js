import { useNavigation } from "@react-navigation/native";

import { useSettlements } from "../../../api/settlements";
import AppText from "../../../components/common/AppText";
import ExpandableRows from "../../../components/common/ExpandableRows";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";

export default function LeaseSettlementsSection({ leaseId }) {
  const { t, formatMoney, formatPeriod } = useTextContext();
  const navigation = useNavigation();
  const query = useSettlements({ leaseId });
  if (query.items.length === 0) return null;

  function openSettlement({ statementId, ownerClientId, currency }) {
    if (statementId) navigation.navigate("Statement", { statementId });
    else navigation.navigate("DraftStatement", { ownerClientId, currency });
  }

  return (
    <Section title={t("rentals.sections.settlements")}>
      <ExpandableRows
        query={query}
        renderRow={(settlement) => (
          <ListRow
            key={settlement.id}
            icon="document-text-outline"
            tone={settlement.status === "paid" ? "primary" : "attention"}
            title={formatPeriod(settlement.period)}
            subtitle={t(`rentals.settlementStatuses.${settlement.status}`)}
            titleAccessory={
              <AppText bold tabular>
                {formatMoney(settlement.payout, settlement.currency)}
              </AppText>
            }
            onPress={() => openSettlement(settlement)}
          />
        )}
      />
    </Section>
  );
}
