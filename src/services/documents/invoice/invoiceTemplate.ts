export const INVOICE_STYLES = `
.introduction { font-size: 10.5pt; }
.totals { margin-top: 6pt; }
.totals table { width: auto; min-width: 48%; margin-left: auto; }
.totals td { padding-top: 3.5pt; padding-bottom: 3.5pt; border-bottom: 0; }
.totals .total td { padding-top: 6pt; padding-bottom: 6pt; }
.tax-heading { white-space: normal; min-width: 56pt; }
.payment { display: flex; gap: 16pt; }
.payment-details { flex: 1; min-width: 0; }
.payment-details table { margin-top: 4pt; }
.payment-details td { padding-top: 1pt; padding-bottom: 1pt; border: 0; }
.payment-details a { color: inherit; }
.payment-code { width: 108pt; font-size: 7.5pt; text-align: center; }
.payment-code svg { display: block; width: 108pt; height: 108pt; margin-bottom: 3pt; }`;

// `svg` is the only unescaped value. It holds generated path coordinates and no text.
export const INVOICE_TEMPLATE = `
{{> parties}}
{{> summary}}
{{#introduction}}<section class="introduction">{{.}}</section>{{/introduction}}
<section>
  <table>
    <thead>
      <tr>
        <th class="wide">{{labels.description}}</th>
        <th class="number">{{labels.quantity}}</th>
        <th class="number">{{labels.unitPrice}}</th>
        {{#hasTaxColumn}}<th class="number tax-heading">{{taxLabel}}</th>{{/hasTaxColumn}}
        <th class="number">{{labels.amount}}</th>
      </tr>
    </thead>
    <tbody>
      {{#lines}}
      <tr {{#isUnbroken}}class="unbroken"{{/isUnbroken}}>
        <td class="user-text">{{description}}</td>
        <td class="number">{{quantity}}</td>
        <td class="number">{{unitPrice}}</td>
        {{#hasTaxColumn}}<td class="number">{{taxRate}}</td>{{/hasTaxColumn}}
        <td class="number">{{amount}}</td>
      </tr>
      {{/lines}}
    </tbody>
  </table>
</section>
<section class="totals unbroken">
  <table>
    {{#totalRows}}
    <tr class="{{#isTotal}}total{{/isTotal}}{{^isTotal}}muted{{/isTotal}}">
      <td>{{label}}</td>
      <td class="number">{{value}}</td>
    </tr>
    {{/totalRows}}
  </table>
</section>
{{#notes}}
<section>
  <h2>{{labels.notes}}</h2>
  <p class="user-text">{{notes}}</p>
</section>
{{/notes}}
{{#payment}}
<section class="payment panel unbroken">
  <div class="payment-details">
    <h2>{{labels.payment}}</h2>
    {{#instructions}}<p class="user-text">{{.}}</p>{{/instructions}}
    <table>
      {{#details}}
      <tr><td class="muted nowrap">{{label}}</td><td class="wide strong">{{value}}</td></tr>
      {{/details}}
      {{#link}}
      <tr><td class="muted nowrap">{{labels.paymentLink}}</td><td><a href="{{.}}">{{.}}</a></td></tr>
      {{/link}}
    </table>
  </div>
  {{#code}}<div class="payment-code muted">{{{svg}}}{{caption}}</div>{{/code}}
</section>
{{/payment}}`;
