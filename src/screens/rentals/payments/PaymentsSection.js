import { useTranslation } from "react-i18next";

import { usePayments } from "../../../api/payments";
import ExpandableRows from "../../../components/common/ExpandableRows";
import ListRow from "../../../components/common/ListRow";
import Section from "../../../components/common/Section";
import PaymentRow from "./PaymentRow";

/** `filters` is `{leaseId}` or `{chargeId}`. */
export default function PaymentsSection({ filters }) {
  const { t } = useTranslation();
  const query = usePayments(filters);
  return (
    <Section title={t("rentals.payment.sectionTitle")}>
      <ExpandableRows
        query={query}
        renderRow={(payment) => <PaymentRow key={payment.id} payment={payment} />}
        emptyRow={
          <ListRow icon="receipt-outline" tone="neutral" title={t("rentals.payment.empty")} />
        }
      />
    </Section>
  );
}
