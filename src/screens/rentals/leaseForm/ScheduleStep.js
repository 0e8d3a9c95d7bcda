import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeaseSchedule } from "../../../api/leases";
import Badge from "../../../components/common/Badge";
import Button from "../../../components/common/Button";
import ListRow from "../../../components/common/ListRow";
import Notice from "../../../components/common/Notice";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import Skeleton from "../../../components/common/Skeleton";
import SummaryPanel from "../../../components/common/SummaryPanel";
import SwitchField from "../../../components/forms/SwitchField";
import { translateError } from "../../../i18n/translateError";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";
import MissingValuesSection from "../indexes/MissingValuesSection";
import { toLeaseBody, toLeaseTerms } from "./leaseValues";

const INITIAL_ROW_COUNT = 13;

function InstallmentRow({ installment, currency }) {
  const { t, formatMoney, formatPeriod, formatDate } = useTextContext();
  const { period, dueOn, rent, isAdjustment, isAdjustmentPending } = installment;
  return (
    <ListRow
      title={formatPeriod(period)}
      titleAccessory={isAdjustment && <Badge label={t("rentals.fields.adjustmentMethod")} />}
      subtitle={joinParts([
        t("rentals.charge.due", { date: formatDate(dueOn) }),
        isAdjustmentPending && t("rentals.charge.adjustmentPending"),
      ])}
      value={formatMoney(rent, currency)}
    />
  );
}

function Schedule({ schedule, currency }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { installments, missingValues } = schedule;
  const rows = isExpanded ? installments : installments.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <MissingValuesSection missingValues={missingValues} />
      <Section title={t("rentals.detail.charges")} count={installments.length}>
        <RowGroup dividerInset={spacing.lg}>
          {rows.map((installment) => (
            <InstallmentRow
              key={installment.period}
              installment={installment}
              currency={currency}
            />
          ))}
        </RowGroup>
        {rows.length < installments.length && (
          <Button variant="text" title={t("common.seeAll")} onPress={() => setIsExpanded(true)} />
        )}
      </Section>
    </>
  );
}

/** The server computes the preview. Without it the lease can still be saved. */
export default function ScheduleStep({ form, lease }) {
  const { t, formatMoney, getToday } = useTextContext();
  const values = form.getValues();
  const { data: schedule, error, refresh } = useLeaseSchedule(toLeaseTerms(values, getToday()));
  const { openingDebt } = toLeaseBody(values, getToday());

  return (
    <>
      {!lease && (
        <SwitchField
          control={form.control}
          name="isActive"
          label={t("rentals.form.activate")}
          hint={t("rentals.form.activateHint")}
        />
      )}
      {lease?.status === "active" && <Notice message={t("rentals.form.editNotice")} />}
      {openingDebt > 0 && (
        <SummaryPanel
          lines={[
            {
              label: t("rentals.fields.openingDebt"),
              value: formatMoney(openingDebt, values.currency),
            },
          ]}
        />
      )}
      {schedule && <Schedule schedule={schedule} currency={values.currency} />}
      {!schedule && !error && <Skeleton count={6} />}
      {error && (
        <Notice
          message={
            error.code === "network_error"
              ? t("rentals.form.previewOffline")
              : translateError(t, error.fields?.[0] ?? error)
          }
          actionLabel={t("common.retry")}
          onAction={refresh}
        />
      )}
    </>
  );
}
