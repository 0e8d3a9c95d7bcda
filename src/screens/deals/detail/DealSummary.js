import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import FigurePanel from "../../../components/common/FigurePanel";
import Notice from "../../../components/common/Notice";
import PendingMark from "../../../components/common/PendingMark";
import ProgressBar from "../../../components/common/ProgressBar";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";
import { DEAL_PROGRESSION } from "../../../utils/deals";
import useExpiryText from "../useExpiryText";

function StageProgress({ stage }) {
  const { t } = useTranslation();
  const stageIndex = DEAL_PROGRESSION.indexOf(stage);
  return (
    <View
      accessible
      accessibilityLabel={t("deals.currentStage", { stage: t(`deals.stages.${stage}`) })}
      style={styles.steps}
    >
      {DEAL_PROGRESSION.map((step, index) => (
        <View key={step} style={styles.step}>
          <ProgressBar progress={index <= stageIndex ? 1 : 0} />
          <AppText
            variant="caption"
            bold={step === stage}
            color={step === stage ? "primary" : "secondaryText"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`deals.stages.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export default function DealSummary({ deal }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const expiry = useExpiryText(deal);
  const reason = deal.cancellationReason ?? t("deals.reasons.offMarket");

  return (
    <FigurePanel
      label={t(`deals.prices.${deal.stage}`)}
      value={formatMoney(deal.price, deal.currency)}
    >
      {deal.stage === "cancelled" ? (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          message={t("deals.cancelledBecause", { reason })}
        />
      ) : (
        <StageProgress stage={deal.stage} />
      )}
      {expiry && (
        <Notice
          tone={expiry.isUrgent ? "attention" : "primary"}
          icon="time-outline"
          message={expiry.text}
        />
      )}
      {deal.isPending && (
        <View style={styles.steps}>
          <PendingMark />
        </View>
      )}
    </FigurePanel>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
});
