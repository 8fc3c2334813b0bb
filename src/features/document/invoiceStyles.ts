/** Paper is white whatever the app's theme. Widths are fluid, because each phone scales the page its own way. */
export const invoiceStyles = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  --quiet: #5B6168; --rule: #E1E4E7;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
body {
  font: 9.5pt/13.5pt -apple-system, Roboto, "Noto Sans", "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; font-variant-ligatures: no-common-ligatures;
  color: #1A1D21; background: #FFFFFF; word-break: break-word;
}
h1, h2, th { font: inherit; }
h2 { break-after: avoid; }
a { color: var(--ink); }

/* Typed text keeps its line breaks, and each line its own direction. */
.typed { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
.quiet { color: var(--quiet); }
.small { font-size: 8.5pt; line-height: 12pt; }
.strong { font-weight: 700; }
.caption { font-size: 8.5pt; font-weight: 700; color: var(--ink); margin-bottom: 3pt; }
.name { font-size: 10.5pt; font-weight: 700; }
.figure { text-align: right; white-space: nowrap; }
.spread { display: flex; justify-content: space-between; gap: 20pt; }

header { align-items: center; padding: 20pt 0 24pt; border-top: 5pt solid var(--accent); }
header img { flex: none; max-width: 150pt; max-height: 54pt; }
h1 { font-size: 19pt; line-height: 1.25; font-weight: 700; }
h1 bdi { font-weight: 400; }
.project { margin-top: 3pt; font-size: 11pt; line-height: 15pt; }
.stamp {
  display: inline-block; margin-left: 6pt; padding: 2pt 10pt; vertical-align: 3pt; font-size: 11pt;
  color: #FFFFFF; background: var(--ink); border-radius: 10pt;
}

.parties { margin-bottom: 20pt; }
.party { flex: 1; }
.facts { flex: 0 0 36%; }
.facts .spread { gap: 6pt; }
.facts dt { flex: none; }
.facts dd { text-align: right; unicode-bidi: plaintext; }

table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: 5.25pt 0; text-align: left; vertical-align: baseline; }
th { font-size: 8.5pt; font-weight: 700; color: var(--ink); white-space: nowrap; border-bottom: 0.75pt solid; }
td { border-bottom: 0.75pt solid var(--rule); }
.wide { width: 100%; padding-right: 20pt; }
td.sign { padding: 5.25pt 14pt; color: var(--quiet); }
td.date { padding-right: 24pt; white-space: nowrap; }

/* As the table's last row, the sums take a line with them when they move to a new page. */
.closing { break-before: avoid; }
.closing td { padding: 7pt 0 0; border: none; }
.sums { flex: none; min-width: 36%; max-width: 60%; }
.sums > *, .tax-note { padding: 1.5pt 0 2.25pt; }
.sums .strong { margin-top: 4pt; padding-top: 6pt; border-top: 0.75pt solid var(--rule); }
.due {
  display: grid; grid-template-columns: 1fr auto; align-items: center; column-gap: 20pt; break-inside: avoid;
  margin-top: 10pt; padding: 12pt 16pt; border-radius: 6pt; background: var(--wash);
}
.due .figure { grid-row: span 2; font-size: 26pt; line-height: 1.1; font-weight: 700; color: var(--ink); }

.note { margin-top: 14pt; }
.payment { margin-top: 10pt; break-inside: avoid; }
.payment h2, .payment dl { margin-top: 5pt; }
.payment dl { display: grid; grid-template-columns: max-content auto; gap: 1.5pt 16pt; }
figure { flex: none; text-align: center; }
figure svg { display: block; min-width: 32mm; min-height: 32mm; margin: 0 auto; }

.timesheet { break-before: page; }
`;
