import { PAYMENT_TEMPLATE } from '../paymentPanel';

export const STATEMENT_TEMPLATE = `
{{> parties}}
{{> summary}}
{{#accounts}}
<section>
  <h3>{{heading}}</h3>
  <table>
    <thead>
      <tr>
        <th class="nowrap">{{labels.date}}</th>
        <th class="wide">{{labels.details}}</th>
        <th class="number">{{labels.amount}}</th>
        <th class="number">{{labels.balance}}</th>
      </tr>
    </thead>
    <tbody>
      {{#openingBalance}}
      <tr class="muted">
        <td colspan="3">{{labels.openingBalance}}</td>
        <td class="number">{{.}}</td>
      </tr>
      {{/openingBalance}}
      {{#lines}}
      <tr class="unbroken">
        <td class="nowrap">{{date}}</td>
        <td>{{description}}{{#dueText}}<span class="muted"> · {{.}}</span>{{/dueText}}</td>
        <td class="number">{{amount}}</td>
        <td class="number">{{balance}}</td>
      </tr>
      {{/lines}}
      <tr class="total unbroken">
        <td colspan="3">{{labels.closingBalance}}</td>
        <td class="number">{{closingBalance}}</td>
      </tr>
    </tbody>
  </table>
</section>
${PAYMENT_TEMPLATE}
{{/accounts}}`;
