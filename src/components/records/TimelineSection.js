import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useTimeline } from "../../api/timeline";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import QueryState from "../common/QueryState";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import NoteSheet from "./NoteSheet";
import TimelineRow from "./TimelineRow";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 15;

/** The history of a client or a property. A client's history also takes notes. */
export default function TimelineSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const query = useTimeline({ clientId, propertyId });
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // Null while closed, `{}` for a new note, `{entry}` for an existing one.
  const [noteSheet, setNoteSheet] = useState(null);

  function showMoreRows() {
    setRowCount(rowCount + ROW_COUNT_STEP);
    // Loading one step ahead is what tells whether the button is needed again.
    if (rowCount + ROW_COUNT_STEP >= query.items.length) query.loadMore();
  }

  return (
    <Section
      title={t("timeline.title")}
      actionLabel={t("timeline.note.add")}
      onAction={clientId && (() => setNoteSheet({}))}
    >
      <QueryState query={query}>
        {(entries) => (
          <RowGroup>
            {entries.slice(0, rowCount).map((entry) => (
              <TimelineRow
                key={entry.id}
                entry={entry}
                onPress={entry.kind === "note" ? () => setNoteSheet({ entry }) : undefined}
              />
            ))}
            {entries.length === 0 && (
              <ListRow icon="time-outline" tone="neutral" title={t("timeline.empty")} />
            )}
          </RowGroup>
        )}
      </QueryState>
      {(query.items.length > rowCount || query.isLoadingMore) && (
        <Button
          variant="text"
          title={t("timeline.showMore")}
          isLoading={query.isLoadingMore}
          onPress={showMoreRows}
        />
      )}
      {noteSheet && (
        <NoteSheet clientId={clientId} entry={noteSheet.entry} onClose={() => setNoteSheet(null)} />
      )}
    </Section>
  );
}
