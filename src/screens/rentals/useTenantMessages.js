import usePhoneLinks from "../../components/records/usePhoneLinks";
import useTextContext from "../../i18n/useTextContext";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";
import { formatNumber } from "../../utils/money";
import { formatLeaseAddress } from "../../utils/rentals";

/** Prepared messages. They open in WhatsApp, or in the share sheet for a tenant without a phone. */
export default function useTenantMessages() {
  const context = useTextContext();
  const { t, formatMoney, formatPattern } = context;
  const { sharing } = useServices();
  const { openWhatsApp } = usePhoneLinks();
  const agency = useAgency();
  const formatDate = (date) => formatPattern(date, t("common.dates.long"));

  function sendMessage(phones, record, key, values) {
    const subject = { name: record.tenantName, address: formatLeaseAddress(record) };
    const message = t(key, { ...subject, agency: agency.name, ...values });
    return phones[0] ? openWhatsApp(phones[0], message) : sharing.shareText(message);
  }

  function formatDebt(amount, { currency, dailyLateInterestPct }) {
    const text = formatMoney(amount, currency);
    return dailyLateInterestPct > 0 ? t("rentals.messages.plusInterest", { amount: text }) : text;
  }

  return {
    sendChargeReminder: (charge) =>
      sendMessage(charge.tenantPhones, charge, "rentals.messages.chargeReminder", {
        date: formatDate(charge.dueOn),
        amount: formatDebt(charge.balance, charge),
      }),

    sendDebtReminder: (lease) =>
      sendMessage(lease.tenant.phones, lease, "rentals.messages.debtReminder", {
        amount: formatDebt(lease.overdueBalance, lease),
      }),

    sendAdjustmentNotice: (lease, adjustment) =>
      sendMessage(lease.tenant.phones, lease, "rentals.messages.adjustmentNotice", {
        date: formatDate(adjustment.date),
        previousRent: formatMoney(adjustment.previousRent, lease.currency),
        rent: formatMoney(adjustment.rent, lease.currency),
        method: lease.indexName ?? `${formatNumber(lease.adjustPct, 6)} %`,
      }),
  };
}
