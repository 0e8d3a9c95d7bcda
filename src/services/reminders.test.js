import * as Notifications from "expo-notifications";

import { reminders } from "./reminders";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const entries = [{ id: "item", time: 1_741_600_000_000, title: "Visita", body: "10:30" }];

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, "now").mockReturnValue(1_741_500_000_000);
});

test("schedules a date trigger on the agenda channel once permitted", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await reminders.replaceAll({ entries, channelName: "Agenda" });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "item",
    content: { title: "Visita", body: "10:30", sound: true },
    trigger: { type: "date", date: 1_741_600_000_000, channelId: "agenda" },
  });
});

test("skips a reminder whose time has passed, and schedules the next", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  const pastEntry = { ...entries[0], id: "past", time: 1_741_400_000_000 };

  await reminders.replaceAll({ entries: [pastEntry, ...entries], channelName: "Agenda" });

  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [expect.objectContaining({ identifier: "item" })],
  ]);
});

test("skips reminders without an error when notifications are denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await reminders.replaceAll({ entries, channelName: "Agenda" });

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("asks for no permission when there is nothing to schedule", async () => {
  await reminders.replaceAll({ entries: [], channelName: "Agenda" });

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

test("reports the reminder that launched the app, and consumes it", () => {
  const response = { notification: { request: { identifier: "item" } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  reminders.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["item"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
