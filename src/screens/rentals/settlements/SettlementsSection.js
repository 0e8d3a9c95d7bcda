import { useTranslation } from "react-i18next";

import Section from "../../../components/common/Section";
import SettlementCard from "./SettlementCard";

export default function SettlementsSection({ settlements }) {
  const { t } = useTranslation();
  return (
    <Section title={t("rentals.statement.byLease")} count={settlements.length}>
      {settlements.map((settlement) => (
        <SettlementCard key={settlement.id} settlement={settlement} />
      ))}
    </Section>
  );
}
