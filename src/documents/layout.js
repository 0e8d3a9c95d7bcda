import { documentStyles } from "../styles/documentStyles";
import { html, trustMarkup } from "./html";

function renderLetterhead(agency, apiUrl) {
  const contactLines = [agency.phone, agency.email, agency.licenceNumber].filter(Boolean);
  return html`<header class="letterhead">
    ${agency.logoUrl && html`<img src="${apiUrl + agency.logoUrl}" alt="" />`}
    <strong>${agency.name}</strong>
    <address>${contactLines.map((line) => html`<div>${line}</div>`)}</address>
  </header>`;
}

/**
 * @param {{label: string, isNumber?: boolean}[]} columns
 * @param {unknown[][]} rows One value per column.
 * @param {unknown[][]} totalRows Bold rows under the others.
 */
export function renderTable(columns, rows, totalRows = []) {
  const getClass = (index) => (columns[index].isNumber ? "number" : "");
  const renderRow = (cells, className) =>
    html`<tr class="${className}">
      ${cells.map((cell, index) => html`<td class="${getClass(index)}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${getClass(index)}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((cells) => renderRow(cells, ""))}
      ${totalRows.map((cells) => renderRow(cells, "total"))}
    </tbody>
  </table>`;
}

/** Returns a complete A4 document with the agency's letterhead, for `services.printing`. */
export function renderDocument({ agency, apiUrl, title, subtitle, body, footer, styles = "" }) {
  return String(
    html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${trustMarkup(`<style>${documentStyles}${styles}</style>`)}
        </head>
        <body>
          ${renderLetterhead(agency, apiUrl)}
          <h1>${title}</h1>
          ${subtitle && html`<p class="muted">${subtitle}</p>`} ${body}
          ${footer && html`<footer>${footer}</footer>`}
        </body>
      </html>`,
  );
}

/** A line to sign on, with `name` and `caption` below it. */
export function renderSignature(name, caption) {
  return html`<div class="signature">
    ${name}
    <div class="muted">${caption}</div>
  </div>`;
}
