import { joinExactPatterns, joinPatterns } from './joinPatterns';

/** Prefixes of folded month names, January first. */
export const MONTH_NAMES = [
  /^(jan|ene|gen|sty|oca|янв)/,
  /^(feb|fev|lut|sub|фев)/,
  /^(mar|maa|mrt|mrz|мар)/,
  /^(apr|avr|abr|kwi|nis|апр)/,
  /^(ma[yijg]|mei|ма[ия])/,
  /^(jun|juin|giu|cze|haz|июн)/,
  /^(jul|juil|lug|lip|tem|июл)/,
  /^(aug|aou|ag[ou]|sie|авг)/,
  /^(se[pt]|wrz|eyl|сен)/,
  /^(o[ckut]t|paz|eki|окт)/,
  /^(nov|lis|kas|ноя)/,
  /^(de[csz]|dic|gru|ara|дек)/,
];

export const MONTH_NAME = joinPatterns(...MONTH_NAMES);

/** Weekdays, ordinal suffixes and linking words, which add nothing to a date. */
export const DATE_STOP_WORD = joinExactPatterns(
  /(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?/,
  /st|nd|rd|th|er|of|de|г/,
);

/** German, French, Spanish, Italian and Dutch. They count only before a whole date, since `mar` is a month too. */
export const WEEKDAY = joinExactPatterns(
  /m[oia]|d[io]|fr|s[ao]|wo|vr|z[ao]|[a-z]+[dt]ag|mittwoch/,
  /(lun|mar|mer|mie|jeu|jue|gio|ven|vie|sa[mb]|d[io]m)([a-z]*(di|es|anche|ado|ingo|enica))?/,
);

/** Separates the dates of a period from each other and from their labels. */
export const PERIOD_SEPARATOR =
  /\s(?:-|to|through|thru|until|and|bis|au|al?|tot|till?)\s|[–—~〜()]|:\s/i;

// The patterns below match the output of `toKeywords`.

export const PERIOD_START_LABEL =
  /^((date|period|statement) )?(from|start|opening|beginning|von|vom|du|desde)\b/;

export const PERIOD_END_LABEL = joinPatterns(
  /^((date|period|statement) )?(to|end|bis|au|hasta)\b/,
  /\b(statement|closing) date|\b(period|month|year|statement) end(ing|ed)\b/,
);

/** What may precede the month or year in a title. A card or account can end in 2026 too. */
export const PERIOD_TITLE = joinPatterns(
  /^((calendar )?year|jahr)?$/,
  /\b(statement|period|month|transactions|activity|expenses|income|sales|books?|ledger)( (for|of))?$/,
  /(auszug|zeitraum|umsatze|releve|periode|periodo|extracto)$/,
);
