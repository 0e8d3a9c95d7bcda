import { colors } from "./theme";

/** The style sheet of every printed document. The print view cannot load the app's fonts. */
export const documentStyles = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: ${colors.text}; overflow-wrap: anywhere;
    font: 10.5pt/1.45 "Avenir Next", Roboto, Helvetica, Arial, sans-serif;
  }
  h1 { margin: 0; font-size: 20pt; line-height: 1.2; }
  h2 {
    margin: 20pt 0 6pt; font-size: 9pt; letter-spacing: 0.8pt; text-transform: uppercase;
    color: ${colors.secondaryText}; break-after: avoid;
  }
  p { margin: 0 0 6pt; }
  .letterhead {
    display: flex; align-items: center; gap: 12pt; margin-bottom: 18pt; padding-bottom: 10pt;
    border-bottom: 2pt solid ${colors.primary};
  }
  .letterhead img { max-width: 110pt; max-height: 40pt; }
  .letterhead strong { flex: 1; font-size: 14pt; color: ${colors.primaryText}; }
  .letterhead address { font-size: 9pt; font-style: normal; text-align: right; }
  .muted, .letterhead address, footer { color: ${colors.secondaryText}; }
  .multiline { white-space: pre-line; }
  .panel {
    margin: 14pt 0; padding: 12pt 14pt; border-radius: 8pt; break-inside: avoid;
    background: ${colors.primaryTint}; color: ${colors.primaryText};
  }
  .figure { font-size: 22pt; font-weight: 700; line-height: 1.2; }
  table { width: 100%; border-collapse: collapse; }
  thead { display: table-header-group; }
  tr { break-inside: avoid; }
  th, td {
    padding: 5pt 6pt; text-align: left; vertical-align: top; overflow-wrap: break-word;
    border-bottom: 0.5pt solid ${colors.divider};
  }
  th { font-size: 9pt; background: ${colors.primaryTint}; color: ${colors.primaryText}; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total td { font-weight: 700; border-top: 1pt solid ${colors.text}; border-bottom: 0; }
  .signature {
    width: 45%; margin: 56pt 0 0 auto; padding-top: 4pt; break-inside: avoid;
    border-top: 0.5pt solid ${colors.text}; text-align: center;
  }
  footer { margin-top: 20pt; font-size: 8.5pt; }
`;
