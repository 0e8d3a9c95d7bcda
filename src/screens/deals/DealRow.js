import { memo } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import useFormatters from "../../i18n/useFormatters";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import { STAGE_STYLES } from "./stageStyles";
import useExpiryText from "./useExpiryText";

/** `subject` is what the row names: "client", "property" or "both". */
function DealRow({ deal, subject = "both" }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();
  const openRecord = useOpenRecord();
  const expiry = useExpiryText(deal);

  return (
    <ListRow
      {...STAGE_STYLES[deal.stage]}
      title={subject === "client" ? deal.clientName : deal.propertyAddress}
      titleAccessory={
        <AppText bold tabular>
          {formatMoney(deal.price, deal.currency)}
        </AppText>
      }
      subtitle={joinParts([
        subject === "both" ? deal.clientName : t(`deals.stages.${deal.stage}`),
        formatDay(deal.closedOn ?? deal.stageChangedAt),
      ])}
      isPending={deal.isPending}
      onPress={() => openRecord("deal", deal.id)}
    >
      {expiry && (
        <AppText variant="caption" color={expiry.isUrgent ? "attentionText" : "secondaryText"}>
          {expiry.text}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(DealRow);
