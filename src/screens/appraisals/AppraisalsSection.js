import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAppraisals } from "../../api/appraisals";
import ListRow from "../../components/common/ListRow";
import RecordSection from "../../components/common/RecordSection";
import useFormatters from "../../i18n/useFormatters";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";

export default function AppraisalsSection({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { formatDate, formatMoney } = useFormatters();
  const scope = { propertyId: property.id };
  const query = useAppraisals(scope);

  return (
    <RecordSection
      title={t("appraisals.title")}
      query={query}
      addLabel={t("appraisals.add")}
      emptyHint={t("appraisals.addHint")}
      onAdd={() => navigation.push("AppraisalForm", scope)}
      renderRow={({ id, suggestedValue, currency, comparables, date, isPending }) => (
        <ListRow
          key={id}
          hasChevron
          icon="calculator-outline"
          title={formatMoney(suggestedValue, currency)}
          subtitle={joinParts([
            t("appraisals.comparableCount", { count: comparables.length }),
            formatDate(date),
          ])}
          isPending={isPending}
          onPress={() => openRecord("appraisal", id)}
        />
      )}
    />
  );
}
