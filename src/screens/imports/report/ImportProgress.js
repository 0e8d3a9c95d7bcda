import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import ProgressBar from "../../../components/common/ProgressBar";
import useFormatters from "../../../i18n/useFormatters";
import { colors, spacing } from "../../../styles/theme";

/** `job` is undefined while the file is being uploaded. */
export default function ImportProgress({ job, title, hint }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const doneCount = job ? job.validCount + job.skippedCount + job.rejectedCount : 0;
  const progressText =
    job &&
    t("imports.result.progress", {
      done: formatNumber(doneCount),
      total: formatNumber(job.rowCount),
    });

  return (
    <Card padded style={styles.card}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText centered variant="heading" accessibilityLiveRegion="polite">
        {title}
      </AppText>
      {job && (
        <>
          <ProgressBar progress={doneCount / job.rowCount} label={title} />
          <AppText centered tabular color="secondaryText">
            {progressText}
          </AppText>
        </>
      )}
      {Boolean(hint) && (
        <AppText centered variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.xl },
});
