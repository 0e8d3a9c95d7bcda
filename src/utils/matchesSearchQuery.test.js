import { matchesSearchQuery } from "./matchesSearchQuery";

test.each([
  ["nunez ana", true],
  ["1155550101", true],
  ["5555-0101", true],
  ["", true],
  ["ana paz", false],
])("query %p gives %p", (query, expected) => {
  expect(matchesSearchQuery(["Ana Núñez", null, "(11) 5555-0101"], query)).toBe(expected);
});
