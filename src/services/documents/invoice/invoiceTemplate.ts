import { PAYMENT_STYLES, PAYMENT_TEMPLATE } from '../paymentPanel';

// The notes are beside the totals, which keeps a short invoice on one page.
export const INVOICE_STYLES = `
.closing { display: flex; flex-direction: row-reverse; align-items: flex-start; gap: 24pt; margin-top: 6pt; }
.totals { width: auto; min-width: 46%; max-width: 70%; }
.totals td { padding-top: 3pt; padding-bottom: 3pt; border-bottom: 0; }
.totals .total td { padding-top: 5pt; padding-bottom: 5pt; }
.totals tr:first-child td { border-top: 0; }
.notes { flex: 1; min-width: 0; padding-top: 6pt; }
.tax-heading { white-space: normal; min-width: 56pt; }
${PAYMENT_STYLES}`;

export const INVOICE_TEMPLATE = `
{{> parties}}
{{> summary}}
{{#introduction}}<section>{{.}}</section>{{/introduction}}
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
<section class="closing">
  <table class="totals unbroken">
    {{#totalRows}}
    <tr class="{{#isTotal}}total{{/isTotal}}{{^isTotal}}muted{{/isTotal}}">
      <td>{{label}}</td>
      <td class="number">{{value}}</td>
    </tr>
    {{/totalRows}}
  </table>
  {{#notes}}
  <div class="notes">
    <h2>{{labels.notes}}</h2>
    <p class="user-text">{{notes}}</p>
  </div>
  {{/notes}}
</section>
${PAYMENT_TEMPLATE}`;
