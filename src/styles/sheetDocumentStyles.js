import { colors } from "./theme";

const factStyles = `
  .facts { display: flex; margin: 8pt 0 0; padding: 8pt 0; text-align: center; font-size: 9pt; }
  .facts div { flex: 1; }
  .facts div + div { border-left: 0.5pt solid ${colors.primaryMuted}; }
  .facts strong { display: block; font-size: 16pt; line-height: 1.2; }
`;

/**
 * The cover photo takes the height that the text leaves, so that the sheet stays on one page. Below
 * its minimum height, the description continues on the next page.
 */
export const propertySheetStyles = `
  ${factStyles}
  body { display: flex; flex-direction: column; min-height: 255mm; }
  .letterhead { margin-bottom: 12pt; }
  .photos { display: flex; gap: 2mm; min-height: 36mm; margin-top: 2mm; }
  .photos div { position: relative; flex: 1; }
  .photos img { position: absolute; width: 100%; height: 100%; border-radius: 5pt; object-fit: cover; }
  .photos.few { min-height: 48mm; }
  .photos.cover { flex-grow: 1; min-height: 50mm; max-height: 115mm; }
  .photos.pair { max-height: 70mm; }
  .price { display: flex; align-items: baseline; justify-content: space-between; margin-top: 10pt; }
  .price .figure { font-size: 24pt; color: ${colors.primaryText}; }
  h2 { margin-top: 12pt; }
  .contact { margin-top: 10pt; padding-top: 8pt; border-top: 0.5pt solid ${colors.divider}; }
  .contact, footer { break-before: avoid; break-inside: avoid; }
  footer { margin-top: 0; }
`;

export const ownerReportStyles = `
  ${factStyles}
  .sections { display: flex; flex-wrap: wrap; justify-content: space-between; }
  section { width: 48%; font-size: 9.5pt; line-height: 1.3; }
  section.visits { width: 100%; }
  h2 { margin: 14pt 0 2pt; }
  td { padding: 3pt 0; overflow-wrap: anywhere; }
  td.number { padding-left: 8pt; color: ${colors.secondaryText}; }
  section p { margin: 3pt 0 0; }
  footer { margin-top: 12pt; }
`;
