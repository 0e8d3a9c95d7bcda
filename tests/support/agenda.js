import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { addCalendarDays, buildTimestamp, getToday } from "../../src/utils/dates";

export function getAgencyDate(agency, dayOffset) {
  return addCalendarDays(getToday(agency.timeZone), dayOffset);
}

export function seedAgendaItem(agency, { dayOffset = 0, time = "10:30", ...values } = {}) {
  const start = buildTimestamp(getAgencyDate(agency, dayOffset), time, agency.timeZone);
  return agency.api.post("/agenda", { type: "visit", start, ...values });
}

/** Runs `leaveApp`, then reports to the listeners that it added that the app is active again. */
export async function leaveAndReturn(leaveApp) {
  AppState.addEventListener.mockClear();
  await leaveApp();
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener("active")));
}
