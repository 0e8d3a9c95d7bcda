import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../styles/theme";
import { getCurrencyLabel } from "../../utils/money";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import OptionSheet from "../modals/OptionSheet";

/** The currency at the left of an amount. Without `onSelect` it is read-only. */
export default function CurrencyButton({ currency, currencies = [], onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = currencies.map((code) => ({
    value: code,
    label: getCurrencyLabel(code),
    description: t(`common.currencies.${code}`),
  }));

  return (
    <>
      <Touchable
        accessibilityLabel={t("common.form.currencyOf", { currency: getCurrencyLabel(currency) })}
        disabled={!onSelect}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText bold>{getCurrencyLabel(currency)}</AppText>
        {onSelect && <Icon name="chevron-down" size={14} />}
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t("common.form.currency")}
        options={options}
        value={currency}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.page,
  },
});
