import { addCalendarMonths, buildTimestamp, splitTimestamp } from "./dates";

test("splitTimestamp returns the previous date before the agency's midnight", () => {
  expect(splitTimestamp("2027-01-12T02:30:00Z", "America/Montevideo")).toEqual({
    date: "2027-01-11",
    time: "23:30",
  });
});

test("splitTimestamp writes midnight as 00:00", () => {
  expect(splitTimestamp("2027-01-12T03:00:00Z", "America/Montevideo")).toEqual({
    date: "2027-01-12",
    time: "00:00",
  });
});

test.each([
  ["2025-01-15", "10:00", "2025-01-15T13:00:00.000Z"],
  ["2025-07-15", "10:00", "2025-07-15T14:00:00.000Z"],
  ["2025-09-07", "00:30", "2025-09-07T04:30:00.000Z"],
  ["2025-09-07", "02:00", "2025-09-07T05:00:00.000Z"],
])("buildTimestamp applies Chile's offset on %s at %s", (date, time, expected) => {
  expect(buildTimestamp(date, time, "America/Santiago")).toBe(expected);
});

test("addCalendarMonths clamps to the end of a shorter month", () => {
  expect(addCalendarMonths("2027-01-31", 1)).toBe("2027-02-28");
});
