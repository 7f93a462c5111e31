import omit from 'lodash/omit';
import {
  type Business,
  BUSINESS_DEFAULTS,
  type BusinessInput,
  DOCUMENT_COUNTERS,
} from '../../../domain/business';
import { EMPTY_PARTY_DETAILS } from '../../../domain/contact';
import { createId } from '../../../domain/ids';

export type BusinessValues = Required<BusinessInput>;

export function createBlankBusiness(baseCurrency: string): BusinessValues {
  return {
    ...BUSINESS_DEFAULTS,
    ...EMPTY_PARTY_DETAILS,
    id: createId(),
    baseCurrency,
    logo: null,
    invoiceTitle: null,
    taxLabel: null,
    paymentInstructions: null,
    invoiceFooter: null,
    iban: null,
    bic: null,
    upiId: null,
    paymentLink: null,
  };
}

/** A recurring invoice can raise a counter while the editor is open. */
export function omitUneditedCounters(
  values: BusinessValues,
  original: Business,
): BusinessInput {
  return omit(
    values,
    DOCUMENT_COUNTERS.filter(counter => values[counter] === original[counter]),
  );
}
