/** In points: the width of A4 and the height of Letter, so that a page prints unscaled on both. */
export const PAGE = { width: 595, height: 792, margin: 42 };

/** Black and gray only, for a monochrome printer or a fax. */
export const REPORT_STYLE = `
  @page { size: ${PAGE.width}pt ${PAGE.height}pt; margin: ${PAGE.margin}pt; }
  body { max-width: ${PAGE.width}pt; margin: 0 auto; color: #000; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { border-bottom: 1.5pt solid #000; padding-bottom: 8pt; }
  h1 { margin: 0; font-size: 20pt; line-height: 1.25; }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; break-after: avoid; }
  p { margin: 2pt 0; }
  .label { color: #444; font-size: 8pt; letter-spacing: 0.6pt; text-transform: uppercase; }
  .caption { color: #444; font-size: 8.5pt; }
  .summary { display: flex; gap: 12pt; margin: 12pt 0 8pt; }
  .summary div { flex: 1; }
  .summary strong { display: block; font-size: 17pt; line-height: 1.3; }
  section { break-inside: avoid; }
  svg { display: block; width: 100%; font-size: 11px; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  body > table { table-layout: fixed; }
  tr { break-inside: avoid; }
  th { border-bottom: 0.75pt solid #000; }
  td { border-bottom: 0.5pt solid #bbb; vertical-align: top; }
  th, td { padding: 1.5pt 0 1.5pt 14pt; text-align: right; white-space: nowrap; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; }
  .notes th:last-child, .notes td:last-child { width: 100%; text-align: left; white-space: pre-wrap; }
`;
