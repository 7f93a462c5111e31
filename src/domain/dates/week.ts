import range from 'lodash/range';
import { DAYS_PER_WEEK } from './intervals';
import { addDays, type IsoDate } from './isoDate';

// The regions whose calendars start the week on Sunday in Unicode CLDR.
const SUNDAY_FIRST_REGIONS = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO ' +
  'MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
).split(' ');

const REFERENCE_SUNDAY = '2023-01-01';

/** One date for each weekday, in the order of the region's calendars. */
export function listWeekDates(countryCode: string): IsoDate[] {
  const firstOffset = SUNDAY_FIRST_REGIONS.includes(countryCode) ? 0 : 1;
  return range(DAYS_PER_WEEK).map(index =>
    addDays(REFERENCE_SUNDAY, firstOffset + index),
  );
}
