/** One key per entry: storing an entry cannot corrupt or overwrite another. */
export function createQueueStorage(storage, memberId) {
  const prefix = `queue:${memberId}:`;

  async function loadEntries() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = await storage.multiGet(keys);
    return pairs.map(([, json]) => JSON.parse(json)).sort((a, b) => a.sequence - b.sequence);
  }

  return {
    loadEntries,
    saveEntry: (entry) => storage.setItem(prefix + entry.sequence, JSON.stringify(entry)),
    removeEntry: (entry) => storage.removeItem(prefix + entry.sequence),
  };
}
