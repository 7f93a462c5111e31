import { runJest } from './runJest.mjs';

// On the tests' default date these are UTC-8, with daylight saving, and UTC+14.
const TIME_ZONES = ['America/Anchorage', 'Pacific/Kiritimati'];

// All of src/, so that a new date-sensitive test needs no entry here.
const TEST_PATHS = [
  'src/',
  'reliability/commandSequences',
  'reliability/formats',
];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  runJest(TEST_PATHS, { TZ: timeZone });
}
