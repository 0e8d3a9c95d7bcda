import { formatCallResult } from "./callResults";

const t = (key) => `<${key}>`;

test.each([
  ["noAnswer", "<calls.results.noAnswer>"],
  ["Quiere ver el balcón", "Quiere ver el balcón"],
  ["other", "other"],
  [null, null],
])("result %p is displayed as %p", (result, expected) => {
  expect(formatCallResult(t, result)).toBe(expected);
});
