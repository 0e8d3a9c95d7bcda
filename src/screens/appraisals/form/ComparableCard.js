import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import Chip from "../../../components/common/Chip";
import IconButton from "../../../components/common/IconButton";
import AmountField from "../../../components/forms/AmountField";
import NumberField from "../../../components/forms/NumberField";
import TextField from "../../../components/forms/TextField";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";
import { formatPricePerM2, isCompleteComparable } from "../../../utils/appraisals";

export const validateArea = (area) => area > 0 || "must_be_positive";

export default function ComparableCard({ control, index, currency, onRemove }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const name = `comparables.${index}`;
  const [price, m2] = useWatch({ control, name: [`${name}.price`, `${name}.m2`] });
  const { field: closingField } = useController({ control, name: `${name}.isClosingPrice` });
  const title = t("appraisals.comparableNumber", { number: index + 1 });

  return (
    <Card>
      <TextField
        control={control}
        name={`${name}.address`}
        label={title}
        placeholder={t("appraisals.fields.address")}
        maxLength={200}
        right={
          onRemove && (
            <IconButton
              icon="trash-outline"
              color="secondaryText"
              label={t("common.remove", { name: title })}
              onPress={onRemove}
            />
          )
        }
      />
      <View style={styles.fields}>
        <View style={styles.price}>
          <AmountField
            required
            control={control}
            name={`${name}.price`}
            currency={currency}
            label={t("appraisals.fields.price")}
          />
        </View>
        <View style={styles.area}>
          <NumberField
            required
            control={control}
            name={`${name}.m2`}
            label={t("appraisals.fields.m2")}
            validate={validateArea}
          />
        </View>
      </View>
      <View style={styles.footer}>
        <Chip
          accessibilityRole="checkbox"
          icon={closingField.value ? "checkmark" : undefined}
          label={t("appraisals.closingPrice")}
          isSelected={closingField.value}
          onPress={() => closingField.onChange(!closingField.value)}
        />
        {isCompleteComparable({ price, m2 }) && (
          <AppText bold tabular color="primary">
            {formatPricePerM2(price / m2, currency, formatMoney)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  // Wide enough for an 11-digit amount; on a narrow phone the area wraps below it.
  price: { flexGrow: 3, flexBasis: 208 },
  area: { flexGrow: 1, flexBasis: 72 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
