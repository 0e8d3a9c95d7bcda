import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { canOpenRecord, useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import ListRow from "../common/ListRow";
import { describeTimelineEntry } from "./timelineKinds";

/** `onPress` replaces the default action, which opens the entry's record if it has one. */
export default function TimelineRow({ entry, subject, onPress }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openRecord = useOpenRecord();
  const { icon, title, detail, recordType } = describeTimelineEntry(entry, {
    t,
    subject,
    ...formatters,
  });
  const openEntryRecord = canOpenRecord(recordType)
    ? () => openRecord(recordType, entry.refId)
    : undefined;

  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={title}
      subtitle={joinParts([detail, formatters.formatDateTime(entry.at), entry.memberName])}
      isPending={entry.isPending}
      onPress={onPress ?? openEntryRecord}
    />
  );
}
