import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import DetailRow from "../../../components/common/DetailRow";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import SummaryPanel from "../../../components/common/SummaryPanel";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";

export default function DealTermsSection({ deal, property }) {
  const { t } = useTranslation();
  const { formatLongDate, formatMoney, formatPercentage } = useFormatters();
  const facts = [
    [
      t("deals.fields.listedPrice"),
      property?.price && formatMoney(property.price, property.currency),
    ],
    [t("deals.fields.deposit"), deal.deposit && formatMoney(deal.deposit, deal.depositCurrency)],
    [t("deals.fields.closedOn"), deal.closedOn && formatLongDate(deal.closedOn)],
    [t(`deals.commission.buyer.${deal.operation}`), formatPercentage(deal.buyerCommissionPct)],
    [t(`deals.commission.seller.${deal.operation}`), formatPercentage(deal.sellerCommissionPct)],
    [t("deals.fields.agent"), deal.agentName],
  ].filter(([, value]) => value);
  const commissionLine = {
    label: t("deals.commission.title"),
    value: formatMoney(deal.commission, deal.currency),
    isTotal: true,
  };

  return (
    <Section title={t("deals.terms")}>
      {deal.stage !== "cancelled" && <SummaryPanel lines={[commissionLine]} />}
      <RowGroup dividerInset={spacing.lg}>
        {facts.map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
      {Boolean(deal.notes) && (
        <Card>
          <AppText selectable>{deal.notes}</AppText>
        </Card>
      )}
    </Section>
  );
}
