import { useTranslation } from "react-i18next";

import { useDealHistory } from "../../../api/deals";
import ListRow from "../../../components/common/ListRow";
import RecordSection from "../../../components/common/RecordSection";
import useFormatters from "../../../i18n/useFormatters";
import { joinParts } from "../../../utils/text";
import { STAGE_STYLES } from "../stageStyles";

export default function DealHistorySection({ dealId }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const query = useDealHistory(dealId);

  return (
    <RecordSection
      title={t("timeline.title")}
      query={query}
      renderRow={({ id, stage, price, currency, at, memberName }) => (
        <ListRow
          key={id}
          icon={STAGE_STYLES[stage].icon}
          tone="neutral"
          title={t(`deals.events.${stage}`, { price: formatMoney(price, currency) })}
          subtitle={joinParts([formatDateTime(at), memberName])}
        />
      )}
    />
  );
}
