const BYTE_ORDER_MARK = "\uFEFF";
// A spreadsheet evaluates a cell that starts with one of these, also after white space.
const FORMULA_START = /^\s*[=+\-@]/;

function formatCell(cell) {
  if (typeof cell !== "string") {
    const { number, decimalCount } = cell;
    return (decimalCount === undefined ? String(number) : number.toFixed(decimalCount)).replace(
      ".",
      ",",
    );
  }
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /[";,\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/**
 * Returns CSV as Excel reads it in Spanish: UTF-8 with a BOM, semicolons and decimal commas.
 *
 * @param {(string | {number: number, decimalCount?: number})[][]} rows
 */
export function buildCsv(rows) {
  return BYTE_ORDER_MARK + rows.map((cells) => `${cells.map(formatCell).join(";")}\r\n`).join("");
}
