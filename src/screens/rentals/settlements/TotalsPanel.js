import FigurePanel from "../../../components/common/FigurePanel";
import Notice from "../../../components/common/Notice";
import SummaryPanel from "../../../components/common/SummaryPanel";
import useTextContext from "../../../i18n/useTextContext";

export default function TotalsPanel({ statement, children }) {
  const { t, formatMoney } = useTextContext();
  const formatAmount = (amount) => formatMoney(amount, statement.currency);
  const lines = [
    { label: t("rentals.statement.collected"), value: formatAmount(statement.collected) },
    { label: t("rentals.statement.commission"), value: formatAmount(-statement.commission) },
    { label: t("rentals.statement.net"), value: formatAmount(statement.net) },
    statement.deductionTotal > 0 && {
      label: t("rentals.statement.deductionTotal"),
      value: formatAmount(-statement.deductionTotal),
    },
  ];
  return (
    <FigurePanel
      label={t("rentals.statement.ownerTotal")}
      value={formatAmount(statement.payout)}
      color={statement.payout < 0 ? "error" : "primary"}
    >
      <SummaryPanel lines={lines.filter(Boolean)} />
      {statement.isPending && (
        <Notice tone="neutral" icon="cloud-upload-outline" message={t("rentals.unsentNotice")} />
      )}
      {children}
    </FigurePanel>
  );
}
