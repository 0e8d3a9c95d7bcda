import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Card from "../../../components/common/Card";
import Divider from "../../../components/common/Divider";
import StatRow from "../../../components/common/StatRow";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";

const FACTS = ["appraisalCount", "withoutLocationCount", "ownerCount", "matchCount"];

/** What became, or would become, of the file's rows. */
export default function ImportCounts({ job }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const facts = FACTS.filter((name) => job[name] > 0);
  const stats = [
    {
      value: formatNumber(job.validCount),
      label: t(job.dryRun ? "imports.stats.new" : "imports.stats.imported"),
      color: "primary",
    },
    { value: formatNumber(job.skippedCount), label: t("imports.stats.skipped") },
    {
      value: formatNumber(job.rejectedCount),
      label: t("imports.stats.rejected"),
      color: job.rejectedCount > 0 ? "error" : "text",
    },
  ];

  return (
    <Card padded style={styles.card}>
      <StatRow stats={stats} />
      {facts.length > 0 && <Divider inset={0} />}
      {facts.map((name) => (
        <View key={name} accessible style={styles.fact}>
          <AppText variant="label" color="secondaryText" style={styles.label}>
            {t(`imports.facts.${name}`)}
          </AppText>
          <AppText bold tabular variant="label">
            {formatNumber(job[name])}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fact: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
});
