const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes every value, except the results of other `html` templates. */
export function html(strings, ...values) {
  return new Markup(
    strings.reduce((text, part, index) => text + renderValue(values[index - 1]) + part),
  );
}

/** For markup and styles written in the source; never for users' text. */
export function trustMarkup(text) {
  return new Markup(text);
}
