import { foldText, getInitials } from "./text";

test("foldText removes case, accents and repeated whitespace", () => {
  expect(foldText("  Ñuñoa   ORIENTE ")).toBe("nunoa oriente");
});

test.each([
  ["Ana María Núñez", "AN"],
  ["ana", "A"],
  ["", ""],
])("getInitials('%s') is '%s'", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
