import { buildCsv } from "./csv";

test("the file has a BOM, semicolons and CRLF line endings", () => {
  expect(
    buildCsv([
      ["a", "b"],
      ["c", ""],
    ]),
  ).toBe("\uFEFFa;b\r\nc;\r\n");
});

test.each([
  [{ number: 1250.5, decimalCount: 2 }, "1250,50"],
  [{ number: 12_500_000_000, decimalCount: 0 }, "12500000000"],
  [{ number: -6.7 }, "-6,7"],
  ["Cartelería; Ñuñoa", '"Cartelería; Ñuñoa"'],
  ['Lona 2"\nnueva', '"Lona 2""\nnueva"'],
  ["=1+1", "'=1+1"],
  ["+54 11 5555-0100", "'+54 11 5555-0100"],
  ["-10 días", "'-10 días"],
  [" @SUMA(A1)", "' @SUMA(A1)"],
])("the cell %j is written as %j", (cell, expected) => {
  expect(buildCsv([[cell]])).toBe(`\uFEFF${expected}\r\n`);
});
