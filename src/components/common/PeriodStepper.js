import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import IconButton from "./IconButton";

/** Previous and next buttons around a month or week, for a Screen's `headerRight`. */
export default function PeriodStepper({ label, onPrevious, onNext }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        color="inverseText"
        label={t("common.previous")}
        onPress={onPrevious}
      />
      <AppText bold centered color="inverseText" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color="inverseText"
        label={t("common.next")}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "62%", flexDirection: "row", alignItems: "center", marginRight: -14 },
  label: { flexShrink: 1, marginHorizontal: -6 },
});
