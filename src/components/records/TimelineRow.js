import useTextContext from "../../i18n/useTextContext";
import { canOpenRecord, useOpenRecord } from "../../navigation/useOpenRecord";
import { joinParts } from "../../utils/text";
import ListRow from "../common/ListRow";
import { describeTimelineEntry } from "./timelineKinds";

/** `onPress` replaces the default action, which opens the entry's record if it has one. */
export default function TimelineRow({ entry, subject, onPress }) {
  const context = useTextContext();
  const openRecord = useOpenRecord();
  const { icon, title, detail, recordType } = describeTimelineEntry(entry, { ...context, subject });
  const openEntryRecord = canOpenRecord(recordType)
    ? () => openRecord(recordType, entry.refId)
    : undefined;

  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={title}
      subtitle={joinParts([detail, context.formatDateTime(entry.at), entry.memberName])}
      isPending={entry.isPending}
      onPress={onPress ?? openEntryRecord}
    />
  );
}
