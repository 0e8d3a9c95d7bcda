import { ownerReportStyles } from "../styles/sheetDocumentStyles";
import { renderFacts } from "./facts";
import { html } from "./html";
import { renderDocument } from "./layout";

function renderRow({ title, detail, value }) {
  return html`<tr>
    <td>${detail ? html`<strong>${title}</strong> · ${detail}` : title}</td>
    <td class="number">${value}</td>
  </tr>`;
}

function renderSection({ name, title, rows, note }) {
  return html`<section class="${name}">
    <h2>${title}</h2>
    <table>
      ${rows.map(renderRow)}
    </table>
    ${note && html`<p class="muted">${note}</p>`}
  </section>`;
}

/** `content` comes from `describeOwnerReport`, which the report's screen also displays. */
export function renderOwnerReport({ content, agency, apiUrl }) {
  return renderDocument({
    agency,
    apiUrl,
    title: content.title,
    subtitle: content.period,
    styles: ownerReportStyles,
    body: html`<p><strong>${content.location}</strong><br />${content.listing}</p>
      ${renderFacts(content.stats)}
      <div class="sections">${content.sections.map(renderSection)}</div>`,
    footer: content.footer,
  });
}
