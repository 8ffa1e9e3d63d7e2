/**
 * Plain tables and system fonts only: the oldest supported web views print
 * them alike, and nothing is fetched. Paper has no dark theme.
 */
export const INVOICE_STYLES = `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
body {
  background: #fff;
  color: #1c212c;
  font: 12px/16px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  word-wrap: break-word;
}
.page + .page { page-break-before: always; }
table { border-collapse: collapse; table-layout: fixed; width: 100%; }
td, th { text-align: left; vertical-align: top; }
tr, .summary { page-break-inside: avoid; }
.end { text-align: right; }
.muted { color: #5c6270; }
.multiline { white-space: pre-line; }
.label, th {
  color: #5c6270;
  font-size: 11px;
  font-weight: 600;
}
.heading { border-bottom: 2px solid #0065d4; padding-bottom: 16px; }
h1 { color: #0065d4; font-size: 28px; line-height: 34px; }
.number { font-size: 16px; font-weight: 700; line-height: 22px; }
.facts td { padding: 1px 0; }
.notice {
  background: #ffefd9;
  border-radius: 6px;
  color: #7a4700;
  margin-top: 12px;
  padding: 8px 12px;
}
.parties { margin: 20px 0 24px; }
.parties td { padding-right: 24px; }
.party { font-size: 14px; font-weight: 700; margin: 4px 0; }
.lines th { background: #eef4fd; padding: 7px 6px; }
.lines td { border-bottom: 1px solid #e1e4ea; padding: 5px 6px; }
.totals { margin: 12px 0 0 auto; table-layout: auto; width: 50%; }
.totals td { padding: 4px 6px 4px 0; }
.total { font-size: 18px; font-weight: 700; line-height: 24px; }
.comment { margin-top: 16px; }
.signatures { margin-top: 48px; }
.signatures td { padding-right: 48px; }
.signatures p { border-top: 1px solid #8f8f8f; padding-top: 4px; }
.footer { font-size: 10px; margin-top: 16px; text-align: right; }
`;
