import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppraisal, useDeleteAppraisal } from "../../api/appraisals";
import { useProperty } from "../../api/properties";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import FigurePanel from "../../components/common/FigurePanel";
import ListRow from "../../components/common/ListRow";
import PendingMark from "../../components/common/PendingMark";
import ProgressBar from "../../components/common/ProgressBar";
import QueryState from "../../components/common/QueryState";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import Section from "../../components/common/Section";
import SummaryPanel from "../../components/common/SummaryPanel";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import { describeCalculation } from "../../documents/appraisalReport";
import useFormatters from "../../i18n/useFormatters";
import useTextContext from "../../i18n/useTextContext";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import { spacing } from "../../styles/theme";
import { formatPricePerM2 } from "../../utils/appraisals";
import { joinParts } from "../../utils/text";
import AppraisalActionBar from "./AppraisalActionBar";

function ComparablesSection({ appraisal: { comparables, currency } }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const maxRatio = Math.max(...comparables.map(({ price, m2 }) => price / m2));

  return (
    <Section title={t("appraisals.comparables")} count={comparables.length}>
      <RowGroup dividerInset={spacing.lg}>
        {comparables.map(({ address, price, m2, isClosingPrice }, index) => (
          <ListRow
            key={index}
            title={address ?? t("appraisals.comparableNumber", { number: index + 1 })}
            titleAccessory={
              <AppText bold tabular>
                {formatPricePerM2(price / m2, currency, formatMoney)}
              </AppText>
            }
            subtitle={joinParts([
              formatMoney(price, currency),
              `${formatNumber(m2)} m²`,
              isClosingPrice && t("appraisals.closingPrice"),
            ])}
          >
            <ProgressBar progress={price / m2 / maxRatio} style={styles.bar} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

export default function AppraisalDetailScreen({ navigation, route }) {
  const context = useTextContext();
  const { t } = context;
  const { appraisalId } = route.params;
  const appraisalQuery = useAppraisal(appraisalId);
  const appraisal = appraisalQuery.data;
  const propertyQuery = useProperty(appraisal?.propertyId);
  const property = propertyQuery.data;
  const deleteAppraisal = useDeleteAppraisal();

  if (!appraisal || !property) {
    return (
      <Screen title={t("appraisals.title")}>
        <QueryState padded query={appraisal ? propertyQuery : appraisalQuery} />
      </Screen>
    );
  }

  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.push("AppraisalForm", { propertyId: property.id, appraisalId }),
  };
  return (
    <Screen
      title={t("appraisals.title")}
      subtitle={property.address}
      headerActions={[editAction]}
      actionBar={<AppraisalActionBar appraisal={appraisal} property={property} />}
    >
      <ScrollContent overlap onRefresh={appraisalQuery.refresh}>
        <FigurePanel
          label={t("appraisals.suggestedValue")}
          value={context.formatMoney(appraisal.suggestedValue, appraisal.currency)}
          note={joinParts([context.formatDate(appraisal.date), appraisal.memberName])}
        >
          <SummaryPanel lines={describeCalculation(appraisal, property, context)} />
          {appraisal.isPending && <PendingMark style={styles.pendingMark} />}
        </FigurePanel>
        <ComparablesSection appraisal={appraisal} />
        {Boolean(appraisal.notes) && (
          <Section title={t("appraisals.fields.notes")}>
            <Card>
              <AppText selectable>{appraisal.notes}</AppText>
            </Card>
          </Section>
        )}
        <DeleteRecordButton
          textPrefix="appraisals.delete"
          onDelete={() => deleteAppraisal(property, appraisal)}
          onSuccess={() => goBackIfFocused(navigation)}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pendingMark: { alignSelf: "flex-start" },
  bar: { height: 4, marginTop: spacing.xs },
});
