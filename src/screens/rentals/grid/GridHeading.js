import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import SectionLabel from "../../../components/common/SectionLabel";
import useTextContext from "../../../i18n/useTextContext";
import { sizes, spacing } from "../../../styles/theme";

export default function GridHeading({ periods }) {
  const { t, formatPattern } = useTextContext();
  return (
    <SectionLabel
      title={t("rentals.grid.byLease")}
      right={
        <View style={styles.months}>
          {periods.map((period) => (
            <AppText
              key={period}
              variant="section"
              color="secondaryText"
              centered
              maxFontSizeMultiplier={1.2}
              style={styles.month}
            >
              {formatPattern(`${period}-01`, "MMM")}
            </AppText>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", paddingRight: spacing.sm },
  month: { width: sizes.touchTarget },
});
