import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import DateField from "../../../components/forms/DateField";
import { computeEnd } from "./leaseValues";

const MONTH_COUNTS = [12, 24, 36];

export default function DurationFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [start, end] = useWatch({ control, name: ["start", "end"] });
  const monthCount = MONTH_COUNTS.find((count) => computeEnd(start, count) === end);
  const setDuration = (day, count) =>
    form.setValue("end", computeEnd(day, count), { shouldDirty: true, shouldValidate: true });

  return (
    <>
      <DateField
        control={control}
        name="start"
        label={t("rentals.fields.start")}
        required
        rules={{ onChange: ({ target }) => monthCount && setDuration(target.value, monthCount) }}
      />
      <View>
        <DateField
          control={control}
          name="end"
          label={t("rentals.fields.end")}
          minimumDate={start}
          required
          validate={(value, values) => value > values.start || "lease_end_not_after_start"}
        />
        <ChipRow wrap>
          {MONTH_COUNTS.map((count) => (
            <Chip
              key={count}
              label={t("rentals.form.months", { count })}
              isSelected={count === monthCount}
              onPress={() => setDuration(start, count)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
