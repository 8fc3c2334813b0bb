import { invoiceStyles } from './invoiceStyles';

// Every value goes through {{ }}, which escapes it. Nothing here may use the unescaped forms.

const header = `
<header class="spread">
  <div>
    <h1>{{title}} <bdi>{{number}}</bdi> {{#stamp}}<span class="stamp">{{stamp}}</span>{{/stamp}}</h1>
    <p class="project typed quiet">{{project}}</p>
  </div>
  {{#logo}}<img src="{{uri}}" alt="{{label}}">{{/logo}}
</header>`;

const party = `
<section class="party">
  <h2 class="caption">{{role}}</h2>
  <p class="name typed">{{name}}</p>
  {{#details}}<p class="typed">{{.}}</p>{{/details}}
</section>`;

const facts = `
<section class="facts">
  <h2 class="caption">{{factsTitle}}</h2>
  <dl>{{#facts}}<div class="spread"><dt class="quiet">{{label}}</dt><dd>{{value}}</dd></div>{{/facts}}</dl>
</section>`;

const description = `
<td class="wide">
  <p class="typed">{{label}}</p>
  {{#detail}}<p class="typed small quiet">{{detail}}</p>{{/detail}}
</td>`;

const closing = `
<div class="spread">
  <p class="tax-note typed">{{taxNote}}</p>
  <dl class="sums">{{#sums}}
    <div class="spread{{#strong}} strong{{/strong}}">
      <dt class="typed">{{label}}</dt><dd class="figure">{{value}}</dd>
    </div>
  {{/sums}}</dl>
</div>
{{#due}}<div class="due">
  <h2 class="name">{{label}}</h2><p class="figure">{{value}}</p><p>{{remark}}</p>
</div>{{/due}}`;

const lines = `
<table>
  <thead>{{#columns}}<tr>
    <th class="wide">{{description}}</th>
    <th class="figure">{{quantity}}</th>
    <th class="figure" colspan="2">{{unitPrice}}</th>
    <th class="figure" colspan="2">{{amount}}</th>
  </tr>{{/columns}}</thead>
  <tbody>
    {{#lines}}<tr>
      ${description}
      <td class="figure">{{quantity}}</td><td class="sign">×</td>
      <td class="figure">{{unitPrice}}</td><td class="sign">=</td>
      <td class="figure">{{amount}}</td>
    </tr>{{/lines}}
    <tr class="closing"><td colspan="6">${closing}</td></tr>
  </tbody>
</table>`;

const payment = `
<section class="payment spread">
  <div>
    <h2 class="caption">{{title}}</h2>
    <p class="typed">{{instructions}}</p>
    <dl>
      {{#accounts}}<dt class="quiet">{{label}}</dt><dd class="typed">{{value}}</dd>{{/accounts}}
      {{#link}}<dt class="quiet">{{label}}</dt><dd><a href="{{value}}">{{value}}</a></dd>{{/link}}
    </dl>
  </div>
  {{#code}}<figure>
    <svg viewBox="0 0 {{side}} {{side}}" style="width: calc({{side}} * 0.5mm); height: calc({{side}} * 0.5mm)">
      <path d="{{path}}"/>
    </svg>
    <figcaption class="small quiet">{{caption}}</figcaption>
  </figure>{{/code}}
</section>`;

const timesheet = `
<section class="timesheet">
  ${header}
  <table>
    <thead>{{#columns}}<tr><th>{{date}}</th><th>{{work}}</th><th class="figure">{{hours}}</th></tr>{{/columns}}</thead>
    <tbody>
      {{#rows}}<tr><td class="date">{{date}}</td>${description}<td class="figure">{{hours}}</td></tr>{{/rows}}
      <tr class="closing strong"><td colspan="2">{{total.label}}</td><td class="figure">{{total.value}}</td></tr>
    </tbody>
  </table>
</section>`;

export const invoiceTemplate = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no">
<title>{{title}} {{number}}</title>
<style>
html { --accent: {{accentColor}}; --ink: {{ink}}; --wash: {{wash}}; }
{{#margin}}
@page {
  margin: {{margin}}pt;
  font: 8pt Roboto, sans-serif; color: #5B6168;
  @bottom-left { content: "{{footer}}"; }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
}
{{/margin}}
${invoiceStyles}
</style>
</head>
<body>
${header}
<div class="parties spread">{{#seller}}${party}{{/seller}}{{#buyer}}${party}{{/buyer}}${facts}</div>
${lines}
{{#payment}}${payment}{{/payment}}
{{#note}}<section class="note"><h2 class="caption">{{label}}</h2><p class="typed">{{value}}</p></section>{{/note}}
{{#timesheet}}${timesheet}{{/timesheet}}
</body>
</html>`;
