import { findOverlappingItems, listReminderTimes } from "./agenda";

function buildItem(time, fields) {
  const start = `2025-03-10T${time}:00Z`;
  return { id: time, start, durationMin: 60, remind: true, memberId: "own", ...fields };
}

describe("findOverlappingItems", () => {
  const candidate = buildItem("10:00");

  test.each([
    ["ends inside", buildItem("09:30"), 1],
    ["contains it", buildItem("09:00", { durationMin: 180 }), 1],
    ["ends at its start", buildItem("09:00"), 0],
    ["starts at its end", buildItem("11:00"), 0],
    ["is completed", buildItem("10:30", { done: true }), 0],
    ["is a follow-up", buildItem("10:30", { callId: "call" }), 0],
    ["is the candidate", candidate, 0],
  ])("with an item that %s", (_, item, expectedCount) => {
    expect(findOverlappingItems(candidate, [item])).toHaveLength(expectedCount);
  });
});

describe("listReminderTimes", () => {
  function listTimes(items) {
    const now = Date.parse("2025-03-10T09:00:00Z");
    const reminders = listReminderTimes(items, { memberId: "own", now });
    return reminders.map(({ time }) => new Date(time).toISOString().slice(11, 16));
  }

  test("reminds 30 minutes before, or at the start when that is nearer", () => {
    expect(listTimes([buildItem("11:00"), buildItem("09:10")])).toEqual(["09:10", "10:30"]);
  });

  test("skips past, completed, silent and colleagues' items", () => {
    const items = [
      buildItem("08:00"),
      buildItem("11:00", { done: true }),
      buildItem("12:00", { remind: false }),
      buildItem("13:00", { memberId: "colleague" }),
    ];

    expect(listTimes(items)).toEqual([]);
  });

  test("stays below the iOS limit of 64", () => {
    expect(listTimes(Array.from({ length: 70 }, () => buildItem("11:00")))).toHaveLength(60);
  });
});
