import { useState } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import { useMemberSync, useUnsentEntries } from "../../offline/DataContext";
import { findBlockedEntries } from "../../offline/dependencies";
import EditWriteSheet from "./EditWriteSheet";
import UnsentWriteCard from "./UnsentWriteCard";

/** Rejected entries come first, then those that they hold back, then the rest. */
function groupEntries(entries) {
  const blockedEntries = findBlockedEntries(entries);
  return [
    ...entries.filter((entry) => entry.status === "rejected"),
    ...blockedEntries.map((entry) => ({ ...entry, status: "blocked" })),
    ...entries.filter((entry) => entry.status === "queued" && !blockedEntries.includes(entry)),
  ];
}

export default function UnsentChangesScreen({ navigation }) {
  const { t } = useTranslation();
  const { reconnect } = useMemberSync();
  const items = groupEntries(useUnsentEntries());
  const [editedEntry, setEditedEntry] = useState(null);

  return (
    <Screen title={t("offline.title")}>
      <PagedList
        variant="cards"
        query={{ items, refresh: reconnect }}
        keyExtractor={(entry) => String(entry.sequence)}
        getGroupTitle={(entry) => t(`offline.groups.${entry.status}`)}
        renderItem={({ item }) => (
          <UnsentWriteCard entry={item} onEdit={() => setEditedEntry(item)} />
        )}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            title={t("offline.empty.title")}
            message={t("offline.empty.message")}
            actionLabel={t("common.done")}
            actionVariant="outline"
            onAction={() => navigation.goBack()}
          />
        }
      />
      {editedEntry && <EditWriteSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
