import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import ProgressBar from "../../components/common/ProgressBar";
import useFormatters from "../../i18n/useFormatters";
import { spacing } from "../../styles/theme";
import { getAdState } from "../../utils/ads";

const STATE_TONES = { endingSoon: "attention", finished: "neutral" };

function AdRow({ ad, showsProperty, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, getDayOffset, getToday } = useFormatters();
  const state = getAdState(ad, getToday());
  const isEndingSoon = state === "endingSoon";

  function describePeriod() {
    const dates = { start: formatDate(ad.start), end: ad.end && formatDate(ad.end) };
    if (state === "running" && !ad.end) return t("ads.periods.openEnded", dates);
    return t(`ads.periods.${state}`, { ...dates, count: ad.end ? getDayOffset(ad.end) : 0 });
  }

  function getProgress() {
    const elapsedDayCount = 1 - getDayOffset(ad.start);
    return elapsedDayCount / (elapsedDayCount + getDayOffset(ad.end));
  }

  return (
    <ListRow
      icon="megaphone-outline"
      tone={STATE_TONES[state]}
      title={ad.medium}
      titleAccessory={
        <AppText bold tabular>
          {ad.cost > 0 ? formatMoney(ad.cost, ad.currency) : t("ads.free")}
        </AppText>
      }
      subtitle={showsProperty && ad.propertyAddress}
      isPending={ad.isPending}
      onPress={() => onPress(ad)}
    >
      <AppText variant="caption" color={isEndingSoon ? "attentionText" : "secondaryText"}>
        {describePeriod()}
      </AppText>
      {Boolean(ad.end) && state !== "finished" && (
        <ProgressBar
          progress={getProgress()}
          color={isEndingSoon ? "attention" : "primary"}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
}

export default memo(AdRow);

const styles = StyleSheet.create({
  progress: { height: 4, marginTop: spacing.xs },
});
