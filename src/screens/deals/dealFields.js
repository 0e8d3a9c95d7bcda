import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText";
import SummaryPanel from "../../components/common/SummaryPanel";
import AmountField from "../../components/forms/AmountField";
import DateField from "../../components/forms/DateField";
import FieldRow from "../../components/forms/FieldRow";
import PercentageField from "../../components/forms/PercentageField";
import useFormatters from "../../i18n/useFormatters";
import { estimateCommission } from "../../utils/deals";

// A rental's price is one month's rent, and its commission can be several.
const MAX_COMMISSION_PCT = { sale: 100, rent: 600 };

/** The API holds an empty percentage as 0, and no currency for a missing deposit. */
export function normalizeTerms(values) {
  const terms = { ...values };
  for (const name of ["buyerCommissionPct", "sellerCommissionPct"]) {
    if (name in terms) terms[name] ??= 0;
  }
  if (terms.deposit == null) delete terms.depositCurrency;
  return terms;
}

export function PriceField({ control, label }) {
  return (
    <AmountField required control={control} name="price" currencyName="currency" label={label} />
  );
}

export function DepositFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField
        allowZero
        control={control}
        name="deposit"
        currencyName="depositCurrency"
        label={t("deals.fields.deposit")}
      />
      <DateField
        control={control}
        name="depositExpiresOn"
        label={t("deals.fields.depositExpiresOn")}
        hint={t("deals.fields.depositExpiresOnHint")}
      />
    </>
  );
}

export function ClosingDateField({ control }) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  return (
    <DateField
      required
      control={control}
      name="closedOn"
      label={t("deals.fields.closedOn")}
      maximumDate={getToday()}
    />
  );
}

export function CommissionFields({ control, operation }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const values = useWatch({ control });
  const value = formatMoney(estimateCommission(values), values.currency);
  return (
    <>
      <FieldRow>
        <PercentageField
          control={control}
          name="buyerCommissionPct"
          max={MAX_COMMISSION_PCT[operation]}
          label={t(`deals.commission.buyer.${operation}`)}
        />
        <PercentageField
          control={control}
          name="sellerCommissionPct"
          max={MAX_COMMISSION_PCT[operation]}
          label={t(`deals.commission.seller.${operation}`)}
        />
      </FieldRow>
      {operation === "rent" && (
        <AppText variant="caption" color="secondaryText">
          {t("deals.commission.rentHint")}
        </AppText>
      )}
      <SummaryPanel lines={[{ label: t("deals.commission.title"), value, isTotal: true }]} />
    </>
  );
}
