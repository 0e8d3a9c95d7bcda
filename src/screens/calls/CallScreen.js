import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getFollowUpId, useCall, useDeleteCall } from "../../api/calls";
import { useReferenceNames } from "../../api/referenceNames";
import Button from "../../components/common/Button";
import DetailRow from "../../components/common/DetailRow";
import ListRow from "../../components/common/ListRow";
import PendingMark from "../../components/common/PendingMark";
import QueryState from "../../components/common/QueryState";
import RowGroup from "../../components/common/RowGroup";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import useAction from "../../components/modals/useAction";
import ReferenceRows from "../../components/records/ReferenceRows";
import useFormatters from "../../i18n/useFormatters";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import { useOpenRecord } from "../../navigation/useOpenRecord";
import { spacing } from "../../styles/theme";
import { formatCallResult } from "../../utils/callResults";
import { joinParts } from "../../utils/text";
import CallSheet from "./CallSheet";
import useLoggedCall from "./useLoggedCall";

function CallDetails({ call }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const openRecord = useOpenRecord();
  const [startCall, callSheet] = useLoggedCall();
  const { clientId, propertyId } = call;
  const phone = useReferenceNames({ clientId }).phone ?? call.phone;
  const valuesByLabel = {
    [t("calls.fields.result")]: formatCallResult(t, call.result),
    [t("calls.fields.phone")]: call.phone,
    [t("calls.filters.memberId")]: call.memberName,
    [t("agenda.fields.notes")]: call.notes,
  };

  return (
    <>
      <RowGroup dividerInset={spacing.lg}>
        {Object.entries(valuesByLabel).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
      <ReferenceRows record={{ ...call, phone }} />
      {call.followUp && (
        <RowGroup>
          <ListRow
            hasChevron
            icon="calendar-outline"
            title={formatLongDate(call.followUp)}
            subtitle={t("calls.fields.followUp")}
            onPress={() => openRecord("agendaItem", getFollowUpId(call.id))}
          />
        </RowGroup>
      )}
      {Boolean(phone) && (
        <Button
          icon="call-outline"
          title={t("clients.detail.call")}
          onPress={() => startCall(phone, { clientId, propertyId })}
        />
      )}
      {callSheet}
    </>
  );
}

export default function CallScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const query = useCall(route.params.callId);
  const call = query.data;
  const [isEditing, setIsEditing] = useState(false);
  const [deleteCall] = useAction(useDeleteCall(), {
    confirmation: {
      title: t("calls.deleteTitle"),
      message: call?.followUp ? t("calls.deleteMessage") : undefined,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("calls.deleted"),
    onSuccess: () => goBackIfFocused(navigation),
  });
  const editAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => setIsEditing(true),
  };

  return (
    <Screen
      title={call ? t(`calls.titles.${call.direction}`) : t("calls.title")}
      subtitle={call && joinParts([formatLongDate(call.at), formatTime(call.at)])}
      headerRight={call?.isPending && <PendingMark />}
      headerActions={call && [editAction]}
    >
      <ScrollContent overlap>
        <QueryState query={query}>
          {() => (
            <>
              <CallDetails call={call} />
              <Button
                variant="dangerText"
                title={t("calls.delete")}
                onPress={() => deleteCall(call)}
              />
            </>
          )}
        </QueryState>
      </ScrollContent>
      {isEditing && <CallSheet call={call} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
