import * as Notifications from "expo-notifications";

import { createSerialExecutor } from "../utils/createSerialExecutor";

const CHANNEL_ID = "agenda";

// Overlapping replacements would leave reminders of both scheduled.
const executeSerially = createSerialExecutor();

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function requestPermission(channelName) {
  // Android shows its permission prompt only after a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const reminders = {
  /** `entries` is a list of `{id, time, title, body}`. Without permission nothing is scheduled. */
  replaceAll({ entries, channelName }) {
    return executeSerially(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      if (entries.length === 0 || !(await requestPermission(channelName))) return;
      for (const { id, time, title, body } of entries) {
        // The permission prompt can outlast `time`, and iOS rejects a trigger in the past.
        if (time <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: time,
            channelId: CHANNEL_ID,
          },
        });
      }
    });
  },

  /** Also removes delivered reminders, which name clients. */
  clearAll() {
    return executeSerially(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    });
  },

  /** Calls `listener(id)` for each tapped reminder, including one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
