import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import Touchable from "../../components/common/Touchable";
import useFormatters from "../../i18n/useFormatters";
import { colors, radii, spacing } from "../../styles/theme";
import { capitalizeText } from "../../utils/text";
import useAgendaText from "./useAgendaText";

const MAX_DOT_COUNT = 3;

/** The seven `dates` of a week on the dark header, with a dot for each of their first `items`. */
export default function WeekStrip({ dates, items, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const { formatPattern, getToday, splitTimestamp } = useFormatters();
  const { formatDayHeading } = useAgendaText();
  const itemDates = items.map((item) => splitTimestamp(item.start).date);

  return (
    <View accessibilityRole="radiogroup" style={styles.row}>
      {dates.map((date) => {
        const itemCount = itemDates.filter((itemDate) => itemDate === date).length;
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            accessibilityRole="radio"
            accessibilityLabel={formatDayHeading(date)}
            accessibilityValue={{ text: t("agenda.itemCount", { count: itemCount }) }}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={[styles.day, date === getToday() && styles.today, isSelected && styles.selected]}
          >
            <AppText
              variant="caption"
              color={isSelected ? "inverseText" : "headerSecondaryText"}
              maxFontSizeMultiplier={1.2}
            >
              {capitalizeText(formatPattern(date, "EEE"))}
            </AppText>
            <AppText bold variant="row" color="inverseText" maxFontSizeMultiplier={1.2}>
              {formatPattern(date, "d")}
            </AppText>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(itemCount, MAX_DOT_COUNT) }, (_, index) => (
                <View key={index} style={styles.dot} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps each day 44 wide on a screen of 320.
  row: { flexDirection: "row", marginHorizontal: -10 },
  day: { flex: 1, alignItems: "center", paddingVertical: 6, borderRadius: radii.thumbnail },
  today: { backgroundColor: colors.headerControl },
  selected: { backgroundColor: colors.primary },
  dots: { height: spacing.sm, flexDirection: "row", alignItems: "center", gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.round, backgroundColor: colors.attention },
});
