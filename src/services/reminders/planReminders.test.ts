/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { addDays } from '../../domain/dates/isoDate';
import { settingsSchema } from '../../domain/settings';
import { getFormatters } from '../../i18n/formatters';
import { parseNotificationId } from './notification';
import { planReminders } from './planReminders';

function createPlan(localTime, settings, dueDates = []) {
  return planReminders({
    since: new Date(localTime),
    settings: settingsSchema.parse(settings),
    unpaidInvoices: dueDates.map((dueDate, index) => ({
      id: `id-${index}`,
      number: `INV-${index}`,
      clientName: 'Acme',
      balance: 100,
      currency: 'USD',
      dueDate,
    })),
    additions: [],
    formatters: getFormatters('en-US'),
  });
}

function listFirstInstants(plan) {
  return plan
    .slice(0, 2)
    .map(({ fireAt }) => fireAt.toISOString().slice(0, 16));
}

test.each([
  [
    'clocks go forward',
    '2026-03-07T00:00',
    '18:00',
    ['2026-03-07T23:00', '2026-03-08T22:00'],
  ],
  [
    'clocks go back',
    '2026-10-31T00:00',
    '18:00',
    ['2026-10-31T22:00', '2026-11-01T23:00'],
  ],
  [
    'its time is skipped',
    '2026-03-08T00:00',
    '02:30',
    ['2026-03-08T07:30', '2026-03-09T06:30'],
  ],
  [
    'its time occurs twice',
    '2026-11-01T00:00',
    '01:30',
    ['2026-11-01T05:30', '2026-11-02T06:30'],
  ],
  [
    'its time has passed today',
    '2026-06-15T18:01',
    '18:00',
    ['2026-06-16T22:00', '2026-06-17T22:00'],
  ],
])(
  'the daily reminder fires once a day in local time when %s',
  (_case, now, dailyReminderTime, expectedUtcTimes) => {
    expect(listFirstInstants(createPlan(now, { dailyReminderTime }))).toEqual(
      expectedUtcTimes,
    );
  },
);

test('the weekly check-in keeps its weekday and local time when clocks change', () => {
  const plan = createPlan('2026-02-25T10:00', {
    weeklyCheckIn: { weekday: 1, time: '09:00' },
  });
  expect(listFirstInstants(plan)).toEqual([
    '2026-03-02T14:00',
    '2026-03-09T13:00',
  ]);
});

describe('with the daily reminder on', () => {
  function countByKind(dueDates) {
    const plan = createPlan(
      '2026-06-15T10:00',
      { dailyReminderTime: '18:00' },
      dueDates,
    );
    return countBy(plan, ({ id }) => parseNotificationId(id).kind);
  }

  test('distant follow-ups take priority over later daily reminders', () => {
    expect(countByKind(['2026-12-01'])).toEqual({ dailyLog: 45, invoice: 3 });
  });

  test('many follow-ups leave a week of daily reminders', () => {
    const dueDates = range(100).map(index => addDays('2026-06-15', index));
    expect(countByKind(dueDates)).toEqual({ dailyLog: 7, invoice: 41 });
  });
});

test('only the soonest 48 follow-ups are planned', () => {
  const dueDates = range(99, -1).map(index => addDays('2026-06-15', index));
  const plan = createPlan(
    '2026-06-15T10:00',
    { invoiceReminderDays: [1] },
    dueDates,
  );
  expect(plan).toHaveLength(48);
  expect(plan.at(-1).fireAt).toEqual(new Date('2026-08-02T09:00'));
});

test('more than three follow-ups on one day become one summary', () => {
  const plan = createPlan(
    '2026-06-15T10:00',
    { invoiceReminderDays: [1] },
    Array(60).fill('2026-06-30'),
  );
  expect(plan).toMatchObject([{ title: '60 overdue invoices to follow up' }]);
});
