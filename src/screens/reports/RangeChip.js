import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Chip from "../../components/common/Chip";
import DateField from "../../components/forms/DateField";
import FormSheet from "../../components/forms/FormSheet";
import useSubmit from "../../components/forms/useSubmit";
import OptionSheet from "../../components/modals/OptionSheet";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { findPreset, RANGE_PRESETS } from "./rangePresets";

// The dates that can lie ahead, for which the presets of coming days make sense.
const FUTURE_DATE_BASES = ["adEnd", "adjustmentDate", "depositExpiry", "leaseEnd", "scheduledDate"];

function CustomRangeSheet({ defaultValues, subtitle, onApply, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const submit = useSubmit(form, onApply, { onSuccess: onClose });
  return (
    <FormSheet
      form={form}
      title={t("reports.range")}
      subtitle={subtitle}
      submitLabel={t("common.apply")}
      onSubmit={submit}
      onClose={onClose}
    >
      <DateField required control={form.control} name="from" label={t("reports.from")} />
      <DateField
        required
        control={form.control}
        name="to"
        label={t("reports.to")}
        validate={(to, { from }) => to >= from || "range_reversed"}
      />
    </FormSheet>
  );
}

export default function RangeChip({ report, range, hint, onChange }) {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  const [openSheet, setOpenSheet] = useState(null);
  const today = getToday();
  const preset = findPreset(range, today);
  const label =
    preset === "custom"
      ? `${formatDate(range.from)} – ${formatDate(range.to)}`
      : t(`reports.presets.${preset}`);
  const presets = Object.keys(RANGE_PRESETS).filter(
    (name) => !name.startsWith("next") || FUTURE_DATE_BASES.includes(report.dateBasis),
  );
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label}
        accessibilityLabel={`${t("reports.range")}: ${label}`}
        onPress={() => setOpenSheet("presets")}
      />
      <OptionSheet
        visible={openSheet === "presets"}
        title={t("reports.range")}
        subtitle={hint}
        options={buildOptions(t, "reports.presets", [...presets, "custom"])}
        value={preset}
        onSelect={(name) =>
          name === "custom" ? setOpenSheet("custom") : onChange(RANGE_PRESETS[name](today))
        }
        onClose={closeSheet}
      />
      {openSheet === "custom" && (
        <CustomRangeSheet
          defaultValues={range.from ? range : RANGE_PRESETS.thisMonth(today)}
          subtitle={hint}
          onApply={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
