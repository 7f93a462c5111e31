import compact from 'lodash/compact';
import type { PartyDetails } from '../../domain/contact';
import { i18n } from '../../i18n/i18n';

export interface LabeledValue {
  label: string;
  value: string;
}

/** The band in the brand color. */
export interface SummaryView {
  facts: LabeledValue[];
  highlight: LabeledValue;
}

export function buildPartyView(label: string, party: PartyDetails) {
  const { name, address, email, phone, taxId } = party;
  const taxLine = taxId && i18n.t('documents.taxId', { taxId });
  return { label, name, details: compact([address, email, phone, taxLine]) };
}

/** `{{> parties}}` reads a `parties` list, and `{{> summary}}` a `summary`. */
export const PAGE_PARTIALS = {
  parties: `
<section class="columns">
  {{#parties}}
  <div>
    <h2>{{label}}</h2>
    <p class="party-name user-text">{{name}}</p>
    {{#details}}<p class="muted user-text">{{.}}</p>{{/details}}
  </div>
  {{/parties}}
</section>`,

  summary: `
<section class="summary unbroken">
  {{#summary.facts}}
  <div><p class="label">{{label}}</p><p class="value">{{value}}</p></div>
  {{/summary.facts}}
  {{#summary.highlight}}
  <div class="highlight"><p class="label">{{label}}</p><p class="value">{{value}}</p></div>
  {{/summary.highlight}}
</section>`,
};
