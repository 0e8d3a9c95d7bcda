import { colors } from "./theme";

const factStyles = `
  .facts { display: flex; margin: 8pt 0 0; padding: 8pt 0; text-align: center; font-size: 9pt; }
  .facts div { flex: 1; }
  .facts div + div { border-left: 0.5pt solid ${colors.primaryMuted}; }
  .facts strong { display: block; font-size: 16pt; line-height: 1.2; }
`;

/** The cover photo shrinks as the description grows, so that the sheet stays on one page. */
export const propertySheetStyles = `
  ${factStyles}
  body { display: flex; flex-direction: column; height: 255mm; }
  body > * { flex-shrink: 0; }
  .letterhead { margin-bottom: 12pt; }
  h1 { overflow: hidden; max-height: 2.4em; }
  .photos { display: flex; gap: 2mm; height: 36mm; margin-top: 2mm; }
  .photos img { flex: 1; min-width: 0; height: 100%; border-radius: 5pt; object-fit: cover; }
  .photos.few { height: 48mm; }
  .photos.cover { flex-shrink: 1; min-height: 0; height: 115mm; }
  .photos.pair { height: 70mm; }
  .price { display: flex; align-items: baseline; justify-content: space-between; margin-top: 10pt; }
  .price .figure { font-size: 24pt; color: ${colors.primaryText}; }
  h2 { margin-top: 12pt; }
  .description {
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 10; overflow: hidden;
  }
  .description.long { -webkit-line-clamp: 28; }
  .contact { margin-top: 10pt; padding-top: 8pt; border-top: 0.5pt solid ${colors.divider}; }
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
  td div { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
  section.ads td div { -webkit-line-clamp: 1; }
  section p { margin: 3pt 0 0; }
  footer { margin-top: 12pt; }
`;
