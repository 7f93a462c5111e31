import { joinExactPatterns } from './joinPatterns';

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

/** Weekdays, ordinal suffixes and linking words, which add nothing to a date. */
export const DATE_STOP_WORD = joinExactPatterns(
  /(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?/,
  /st|nd|rd|th|er|of|de|г/,
);
