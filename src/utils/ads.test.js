import { getAdState } from "./ads";

test.each([
  [{ end: null }, "running"],
  [{ end: "2025-03-18" }, "running"],
  [{ end: "2025-03-17" }, "endingSoon"],
  [{ end: "2025-03-10" }, "endingSoon"],
  [{ end: "2025-03-09" }, "finished"],
  [{ end: "2025-03-10", stopped: true }, "finished"],
  [{ start: "2025-03-11", end: null }, "scheduled"],
])("on 2025-03-10 an ad with %p is %s", (fields, expected) => {
  expect(getAdState({ start: "2025-03-01", ...fields }, "2025-03-10")).toBe(expected);
});
