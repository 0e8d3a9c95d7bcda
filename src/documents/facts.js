import { html } from "./html";

/** A strip of figures. `facts` is a list of `{value, label}`. */
export function renderFacts(facts) {
  if (facts.length === 0) return null;
  return html`<div class="panel facts">
    ${facts.map(({ value, label }) => html`<div><strong>${value}</strong>${label}</div>`)}
  </div>`;
}
