import { invoiceStyles } from './invoiceStyles';

// Every value goes through {{ }}, which escapes it. Nothing here may use the unescaped forms.

const header = `
<header class="spread">
  {{#logo}}<img src="{{uri}}" alt="{{label}}">{{/logo}}
  {{^logo}}<p class="brand typed">{{seller.name}}</p>{{/logo}}
  <div class="identity">
    <h1><span class="title">{{title}}</span> <bdi class="number">{{number}}</bdi></h1>
    {{#stamp}}<p class="stamp">{{stamp}}</p>{{/stamp}}
  </div>
</header>`;

const party = `
<section>
  <h2 class="caption">{{role}}</h2>
  <p class="name typed">{{name}}</p>
  {{#details}}<p class="typed">{{.}}</p>{{/details}}
</section>`;

const project = `
<section class="project">
  <h2 class="caption">{{project.label}}</h2>
  <p class="name typed">{{project.value}}</p>
</section>`;

const description = `
<td class="wide">
  <p class="typed">{{label}}</p>
  {{#detail}}<p class="typed small quiet">{{detail}}</p>{{/detail}}
</td>`;

const lines = `
<table>
  <thead>{{#columns}}<tr>
    <th class="wide">{{description}}</th>
    <th class="figure">{{quantity}}</th>
    <th class="figure" colspan="2">{{unitPrice}}</th>
    <th class="figure" colspan="2">{{amount}}</th>
  </tr>{{/columns}}</thead>
  <tbody>{{#lines}}<tr>
    ${description}
    <td class="figure">{{quantity}}</td><td class="sign">×</td>
    <td class="figure">{{unitPrice}}</td><td class="sign">=</td>
    <td class="figure">{{amount}}</td>
  </tr>{{/lines}}</tbody>
</table>`;

const closing = `
<section class="closing">
  <dl class="sums">{{#sums}}
    <div class="spread{{#strong}} strong{{/strong}}">
      <dt class="typed">{{label}}</dt><dd class="figure">{{value}}</dd>
    </div>
  {{/sums}}</dl>
  {{#due}}<div class="due spread">
    <div><h2 class="name">{{label}}</h2><p class="quiet">{{remark}}</p></div>
    <p class="figure">{{value}}</p>
  </div>{{/due}}
</section>`;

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
  ${project}
  <table>
    <thead>{{#columns}}<tr><th>{{date}}</th><th>{{work}}</th><th class="figure">{{hours}}</th></tr>{{/columns}}</thead>
    <tbody>{{#rows}}<tr>
      <td class="date">{{date}}</td>${description}<td class="figure">{{hours}}</td>
    </tr>{{/rows}}</tbody>
  </table>
  <dl class="closing sums">
    <div class="spread strong"><dt>{{total.label}}</dt><dd class="figure">{{total.value}}</dd></div>
  </dl>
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
<div class="parties">{{#seller}}${party}{{/seller}}{{#buyer}}${party}{{/buyer}}</div>
<dl class="facts">{{#facts}}<div><dt class="small quiet">{{label}}</dt><dd class="strong">{{value}}</dd></div>{{/facts}}</dl>
${project}
${lines}
${closing}
{{#taxNote}}<p class="tax-note typed">{{taxNote}}</p>{{/taxNote}}
{{#payment}}${payment}{{/payment}}
{{#note}}<section class="note"><h2 class="caption">{{label}}</h2><p class="typed">{{value}}</p></section>{{/note}}
{{#timesheet}}${timesheet}{{/timesheet}}
</body>
</html>`;
