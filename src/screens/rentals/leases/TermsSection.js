import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatNumber } from "../../../utils/money";
import { joinParts } from "../../../utils/text";

const formatRate = (value) => `${formatNumber(value, 6)} %`;

function formatAdjustment(lease, t) {
  if (lease.adjustmentMethod === "none") return t("rentals.adjustmentMethods.none");
  return joinParts([
    t("rentals.terms.every", {
      method: lease.indexName ?? formatRate(lease.adjustPct),
      count: lease.adjustEveryMonths,
    }),
    lease.indexLagMonths > 0 && t("rentals.terms.lag", { count: lease.indexLagMonths }),
  ]);
}

export default function TermsSection({ lease }) {
  const { t, formatMoney, formatNumericDate } = useTextContext();
  const { currency, deposit, depositRefundedOn } = lease;
  const valuesByField = {
    start: formatNumericDate(lease.start),
    end: formatNumericDate(lease.end),
    endedOn: lease.endedOn && formatNumericDate(lease.endedOn),
    currentRent: formatMoney(lease.currentRent, currency),
    initialRent:
      lease.monthlyRent !== lease.currentRent && formatMoney(lease.monthlyRent, currency),
    dueDay: String(lease.dueDay),
    adjustmentMethod: formatAdjustment(lease, t),
    commissionPct: formatRate(lease.commissionPct),
    dailyLateInterestPct: lease.dailyLateInterestPct > 0 && formatRate(lease.dailyLateInterestPct),
    deposit: deposit > 0 && formatMoney(deposit, lease.depositCurrency),
    depositRefundedOn: depositRefundedOn && formatNumericDate(depositRefundedOn),
    notes: lease.notes,
  };

  return (
    <Section title={t("rentals.form.steps.terms")}>
      <RowGroup dividerInset={spacing.lg}>
        {Object.entries(valuesByField)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <DetailRow key={field} label={t(`rentals.fields.${field}`)} value={value} />
          ))}
      </RowGroup>
    </Section>
  );
}
