import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangeDealStage } from "../../../api/deals";
import FormSheet from "../../../components/forms/FormSheet";
import SuggestedTextField from "../../../components/forms/SuggestedTextField";
import useSubmit from "../../../components/forms/useSubmit";
import useFormatters from "../../../i18n/useFormatters";
import { addCalendarDays } from "../../../utils/dates";
import { buildFormValues } from "../../../utils/records";
import {
  ClosingDateField,
  CommissionFields,
  DepositFields,
  normalizeTerms,
  PriceField,
} from "../dealFields";

const DEFAULT_RESERVATION_DAY_COUNT = 15;
const CANCELLATION_REASONS = ["rejected", "withdrew", "financing", "expired"];

function buildStageValues(deal, stage, today) {
  const price = { price: null, currency: null };
  const defaultsByStage = {
    reserved: {
      ...price,
      deposit: null,
      depositCurrency: deal.currency,
      depositExpiresOn: addCalendarDays(today, DEFAULT_RESERVATION_DAY_COUNT),
    },
    contract: price,
    closed: { ...price, closedOn: today, buyerCommissionPct: 0, sellerCommissionPct: 0 },
    cancelled: { reason: "" },
  };
  return buildFormValues(defaultsByStage[stage], deal);
}

/** Moves `deal` to `stage`, with the terms that are settled at that stage. */
export default function StageSheet({ deal, stage, onSuccess, onClose }) {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const changeStage = useChangeDealStage();
  const [original] = useState(deal);
  const form = useForm({ defaultValues: buildStageValues(original, stage, getToday()) });
  const { control } = form;
  const submit = useSubmit(form, (values) => changeStage(original, stage, normalizeTerms(values)), {
    successMessage: t(`deals.results.${stage}`),
    onSuccess,
  });

  return (
    <FormSheet
      form={form}
      title={t(`deals.actions.${stage}`)}
      subtitle={t(`deals.consequences.${stage}`)}
      submitLabel={t(`deals.confirmations.${stage}`)}
      onSubmit={submit}
      onClose={onClose}
    >
      {stage === "cancelled" ? (
        <SuggestedTextField
          required
          control={control}
          name="reason"
          label={t("deals.fields.reason")}
          suggestions={CANCELLATION_REASONS.map((reason) => t(`deals.reasons.${reason}`))}
        />
      ) : (
        <PriceField control={control} label={t(`deals.prices.${stage}`)} />
      )}
      {stage === "reserved" && <DepositFields control={control} />}
      {stage === "closed" && (
        <>
          <ClosingDateField control={control} />
          <CommissionFields control={control} operation={original.operation} />
        </>
      )}
    </FormSheet>
  );
}
