/** Paper is white whatever the app's theme. Widths are fluid, because each phone scales the page its own way. */
export const invoiceStyles = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  --quiet: #5B6168; --rule: #E1E4E7;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
body {
  font: 9.5pt/1.45 -apple-system, Roboto, "Noto Sans", "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; font-variant-ligatures: no-common-ligatures;
  color: #1A1D21; background: #FFFFFF; word-break: break-word;
}
h1, h2, th { font: inherit; }
h2 { break-after: avoid; }
a { color: var(--ink); }

/* Typed text keeps its line breaks, and each line its own direction. */
.typed { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
.quiet { color: var(--quiet); }
.small { font-size: 8.5pt; }
.strong { font-weight: 700; }
.caption { font-size: 8.5pt; font-weight: 700; color: var(--ink); margin-bottom: 3pt; }
.name { font-size: 11pt; line-height: 1.35; font-weight: 700; margin-bottom: 2pt; }
.figure { text-align: right; white-space: nowrap; }
.spread { display: flex; justify-content: space-between; gap: 20pt; }

header { align-items: center; padding: 20pt 0 26pt; border-top: 5pt solid var(--accent); }
header > * { max-width: 58%; }
header img { display: block; max-width: 170pt; max-height: 58pt; }
.brand { font-size: 16pt; line-height: 1.25; font-weight: 700; color: var(--ink); }
.identity { flex: none; margin-left: auto; text-align: right; }
.identity .title { display: block; font-size: 20pt; line-height: 1.2; font-weight: 700; }
.identity .number { display: block; font-size: 12pt; }
.stamp {
  display: inline-block; margin-top: 5pt; padding: 1pt 10pt; font-size: 11pt; font-weight: 700;
  color: var(--ink); border: 1.5pt solid; border-radius: 4pt;
}

.parties, .facts { display: grid; grid-template-columns: 1fr 1fr 1.5fr 0.5fr; column-gap: 20pt; }
.parties > * { grid-column: span 2; }
.facts { margin-top: 18pt; padding: 9pt 0; border: solid var(--rule); border-width: 0.75pt 0; }
.project { margin: 18pt 0 6pt; break-after: avoid; }

table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: 6pt 0; text-align: left; vertical-align: baseline; }
th { font-size: 8.5pt; color: var(--quiet); white-space: nowrap; border-bottom: 0.75pt solid #1A1D21; }
td { border-bottom: 0.75pt solid var(--rule); }
.wide { width: 100%; padding-right: 20pt; }
td.sign { padding: 6pt 12pt; color: var(--quiet); }
td.date { padding-right: 24pt; white-space: nowrap; }

/* The sums never stand on a page without a line above them. */
.closing { break-inside: avoid; break-before: avoid; padding-top: 8pt; }
.sums { width: calc(50% - 10pt); margin-left: auto; }
.sums > * { padding: 2.5pt 0; }
.sums > * + .strong { margin-top: 4pt; padding-top: 6pt; border-top: 0.75pt solid var(--rule); }
.due { align-items: center; margin-top: 12pt; padding: 12pt 16pt; border-radius: 6pt; background: var(--wash); }
.due .figure { font-size: 26pt; line-height: 1.2; font-weight: 700; color: var(--ink); }
.tax-note { margin-top: 10pt; }

.note, .payment { margin-top: 18pt; }
.payment { break-inside: avoid; }
.payment dl { display: grid; grid-template-columns: max-content auto; gap: 2pt 16pt; margin-top: 6pt; }
figure { flex: none; text-align: center; }
figure svg { display: block; min-width: 32mm; min-height: 32mm; margin: 0 auto; }

.timesheet { break-before: page; page-break-before: always; }
`;
