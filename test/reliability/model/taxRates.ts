import { mapValues, mergeWith, pickBy, sortBy, sumBy } from 'lodash';

// A `taxByRate` maps each rate, or `null` for none, to an amount of tax.

export function addTaxByRate(taxesByRate) {
  return pickBy(mergeWith({}, ...taxesByRate, (total = 0, tax) => total + tax));
}

export function negateTaxByRate(taxByRate) {
  return mapValues(taxByRate, tax => -tax);
}

/** Each rate gets what it adds to the scaled sum of the higher rates. */
export function scaleTaxByRate(taxByRate, scaleAmount) {
  const rates = sortBy(Object.keys(taxByRate), Number);
  return mapValues(taxByRate, (tax, rate) => {
    const higherTax = sumBy(
      rates.slice(rates.indexOf(rate) + 1),
      higherRate => taxByRate[higherRate],
    );
    return scaleAmount(higherTax + tax) - scaleAmount(higherTax);
  });
}
