import { isUnsent } from "./queueEntry";

export function getCreatedIds(entry) {
  return entry.effects
    .filter((effect) => effect.operation === "insert")
    .map((effect) => effect.where.id);
}

// Ids are UUIDs, so a substring is a reference and no write has to declare its dependencies.
function dependsOn(entry, earlierEntry) {
  if (entry.recordId === earlierEntry.recordId) return true;
  const request = entry.url + JSON.stringify(entry.body);
  return getCreatedIds(earlierEntry).some((id) => request.includes(id));
}

/** Uploads have their own channel, so that a slow photo never delays a record. */
function getChannel(entry) {
  return entry.fileUri ? "uploads" : "records";
}

/** The oldest queued entry of `channel` that depends on no earlier unsent entry. */
export function findNextEntry(entries, channel) {
  const skippedEntries = [];
  for (const entry of entries.filter(isUnsent)) {
    const isCandidate = entry.status === "queued" && getChannel(entry) === channel;
    if (isCandidate && !skippedEntries.some((skipped) => dependsOn(entry, skipped))) return entry;
    skippedEntries.push(entry);
  }
  return undefined;
}

/** The queued entries that depend, directly or transitively, on a rejected one. */
export function findBlockedEntries(entries) {
  const blockingEntries = [];
  for (const entry of entries.filter(isUnsent)) {
    if (entry.status === "rejected" || blockingEntries.some((other) => dependsOn(entry, other))) {
      blockingEntries.push(entry);
    }
  }
  return blockingEntries.filter((entry) => entry.status === "queued");
}

/**
 * The unsent entries whose URL addresses one of `recordIds`, such as a property's photos. An
 * entry that only mentions the record in its body is not included: the user can still edit it.
 */
export function findEntriesAddressing(entries, recordIds) {
  return entries.filter(
    (entry) => isUnsent(entry) && recordIds.some((id) => entry.url.includes(id)),
  );
}
