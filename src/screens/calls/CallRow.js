import { memo } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import useFormatters from "../../i18n/useFormatters";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { formatCallResult } from "../../utils/callResults";
import { joinParts } from "../../utils/text";

const DIRECTION_ICONS = { in: "arrow-down-outline", out: "arrow-up-outline" };

/** `scope` holds the `clientId` or `propertyId` that the list is about, which the row then omits. */
function CallRow({ call, scope = {}, showsDate = false }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { formatDateTime, formatDay, formatTime } = useFormatters();
  const directionText = t(`calls.titles.${call.direction}`);
  const resultText = formatCallResult(t, call.result);
  const contact = !scope.clientId && (call.clientName ?? call.phone);

  return (
    <ListRow
      icon={DIRECTION_ICONS[call.direction]}
      tone={call.direction === "in" ? "primary" : "neutral"}
      title={contact || resultText || directionText}
      subtitle={joinParts([
        contact && resultText,
        !scope.propertyId && call.propertyAddress,
        showsDate ? formatDateTime(call.at) : formatTime(call.at),
      ])}
      accessibilityHint={directionText}
      isPending={call.isPending}
      onPress={() => openRecord("call", call.id)}
    >
      {call.followUp && (
        <AppText variant="caption" color="primaryText">
          {t("calls.followUpOn", { date: formatDay(call.followUp) })}
        </AppText>
      )}
    </ListRow>
  );
}

export default memo(CallRow);
