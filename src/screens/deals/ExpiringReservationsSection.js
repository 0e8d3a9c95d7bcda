import { useTranslation } from "react-i18next";

import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import DealRow from "./DealRow";

export default function ExpiringReservationsSection({ today }) {
  const { t } = useTranslation();
  // A queued stage change ends a reservation before the server's list does.
  const deals = today.expiringReservations.filter(({ stage }) => stage === "reserved").reverse();
  if (deals.length === 0) return null;

  return (
    <Section title={t("deals.expiry.title")}>
      <RowGroup>
        {deals.map((deal) => (
          <DealRow key={deal.id} deal={deal} />
        ))}
      </RowGroup>
    </Section>
  );
}
