import { lightColors as colors } from '@/config/palette';

// iOS before 16.4 prints no backgrounds, so a failure also has a red bar and bold red words.
const STYLE = `
@page { size: A4; margin: 14mm; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.onSurface}; overflow-wrap: anywhere;
  font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
h1 { margin: 0 0 1mm; font-size: 20pt; color: ${colors.primary}; }
h2 { margin: 7mm 0 2mm; font-size: 13pt; page-break-after: avoid; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
tr { page-break-inside: avoid; }
tr.long { page-break-inside: auto; }
img { display: block; max-width: 70mm; max-height: 45mm; margin: 1.5mm 0 1mm; }
.car { font-size: 12pt; font-weight: bold; }
.quiet, .unchecked .status, .number { color: ${colors.onSurfaceVariant}; }
.tally { margin-top: 5mm; table-layout: fixed; }
.tally td { padding: 2.5mm 3mm; border: 1px solid ${colors.outlineVariant}; }
.tally b { display: block; font-size: 17pt; }
.items th { padding: 4mm 0 1mm; text-align: left; font-size: 10.5pt;
  color: ${colors.primary}; border-bottom: 1.5px solid ${colors.primary}; }
.items td { padding: 1.1mm 2mm; vertical-align: top;
  border-bottom: 1px solid ${colors.outlineVariant}; }
.number { width: 7mm; text-align: right; white-space: nowrap; border-left: 1.2mm solid transparent; }
.status { width: 22mm; text-align: right; white-space: nowrap; }
.note { margin-top: 0.5mm; white-space: pre-wrap; font-style: italic; }
.fail { background: ${colors.errorContainer}; }
.fail .number { border-left-color: ${colors.error}; }
.fail .text, .fail .status, .fail b { color: ${colors.error}; font-weight: bold; }
.signatures { display: flex; gap: 12mm; padding-top: 16mm; page-break-inside: avoid; }
.signatures p { flex: 1; padding-top: 1mm; border-top: 1px solid ${colors.outline}; }
footer { margin-top: 5mm; font-size: 8pt; }`;

export const ITEM_ROW = `
<tr class="{{statusClass}}{{#isLong}} long{{/isLong}}">
  <td class="number">{{itemNo}}</td>
  <td>
    <p class="text">{{text}}</p>
    {{#note}}<p class="note" dir="auto">{{note}}</p>{{/note}}
    {{#photoUri}}<img src="{{{photoUri}}}" alt="Photo of item {{itemNo}}">{{/photoUri}}
    {{#photoRemark}}<p class="quiet">{{photoRemark}}</p>{{/photoRemark}}
  </td>
  <td class="status">{{statusLabel}}</td>
</tr>`;

export const REPORT_PAGE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>{{fileName}}</title><style>${STYLE}</style></head>
<body>
  <h1>Delivery inspection</h1>
  <p class="car">{{carName}}</p>
  <p class="quiet">{{#vinEnd}}VIN ending {{vinEnd}} · {{/vinEnd}}Started {{date}} · {{tally.checked}} of {{tally.total}} items checked</p>
  <table class="tally"><tr>
    <td{{#tally.fail}} class="fail"{{/tally.fail}}><b>{{tally.fail}}</b> failed</td>
    <td><b>{{tally.pass}}</b> passed</td>
    <td><b>{{tally.na}}</b> not applicable</td>
    <td><b>{{tally.unchecked}}</b> not checked</td>
  </tr></table>

  <h2>{{failuresHeading}}</h2>
  <table class="items">{{#failures}}{{> itemRow}}{{/failures}}</table>

  <h2>All {{tally.total}} items</h2>
  {{#sections}}
  <table class="items">
    <thead><tr><th colspan="3">{{title}}</th></tr></thead>
    {{#items}}{{> itemRow}}{{/items}}
  </table>
  {{/sections}}

  <div class="signatures quiet"><p>Owner’s signature and date</p><p>Seller’s signature and date</p></div>
  <footer class="quiet">The owner’s own record, made with EV Telemetry, an independent app that is not affiliated with Tesla.</footer>
</body>
</html>`;
