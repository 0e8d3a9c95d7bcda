import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTimeline } from "../../api/timeline";
import ExpandableRows from "../common/ExpandableRows";
import ListRow from "../common/ListRow";
import Section from "../common/Section";
import NoteSheet from "./NoteSheet";
import TimelineRow from "./TimelineRow";

/** The history of a client or a property. A client's history also takes notes. */
export default function TimelineSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const query = useTimeline({ clientId, propertyId });
  // Null while closed, `{}` for a new note, `{entry}` for an existing one.
  const [noteSheet, setNoteSheet] = useState(null);

  return (
    <Section
      title={t("timeline.title")}
      actionLabel={t("timeline.note.add")}
      onAction={clientId && (() => setNoteSheet({}))}
    >
      <ExpandableRows
        query={query}
        renderRow={(entry) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            subject={clientId ? "client" : "property"}
            onPress={entry.kind === "note" ? () => setNoteSheet({ entry }) : undefined}
          />
        )}
        emptyRow={<ListRow icon="time-outline" tone="neutral" title={t("timeline.empty")} />}
      />
      {noteSheet && (
        <NoteSheet clientId={clientId} entry={noteSheet.entry} onClose={() => setNoteSheet(null)} />
      )}
    </Section>
  );
}
