/** `scheduled` holds the current entries, and `tap(id)` presses one of them. */
export function createFakeReminders() {
  const listeners = new Set();
  const reminders = {
    scheduled: [],
    isPermitted: true,
    tap: (id) => listeners.forEach((listener) => listener(id)),
    async replaceAll({ entries }) {
      reminders.scheduled = reminders.isPermitted ? entries : [];
    },
    async clearAll() {
      reminders.scheduled = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return reminders;
}
