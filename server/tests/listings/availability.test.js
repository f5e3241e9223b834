import assert from 'node:assert/strict';
import { availabilitySchema, WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { DAY_MS, MINUTE_MS, toEpochMs } from '@curbloop/domain/time.js';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { beforeEach, describe, it, vi } from 'vitest';
import { isOpenDuring, listOpenIntervals } from '../../services/listings/availability.js';

const STEP_MS = 30 * MINUTE_MS;

function createListing(availability, blockedDates = []) {
  return {
    availability: availabilitySchema.parse(availability),
    blockedDates,
    timeZone: 'America/New_York',
  };
}

function createInterval(start, end) {
  return { startMs: toEpochMs(start), endMs: toEpochMs(end) };
}

describe('listOpenIntervals', () => {
  const januaryWeek = createInterval('2027-01-11T00:00-05:00', '2027-01-18T00:00-05:00');
  const springWeekend = createInterval('2027-03-13T00:00Z', '2027-03-16T00:00Z');
  const autumnWeekend = createInterval('2027-11-06T00:00Z', '2027-11-09T00:00Z');

  it('maps Sunday 13:00-18:00 in New York on 2027-03-14 to 17:00Z-22:00Z', () => {
    const intervals = listOpenIntervals(
      createListing({ sun: [['13:00', '18:00']] }),
      springWeekend,
    );

    assert.deepEqual(intervals, [createInterval('2027-03-14T17:00Z', '2027-03-14T22:00Z')]);
  });

  it('opens at the clock change when the start time is skipped', () => {
    const intervals = listOpenIntervals(
      createListing({ sun: [['02:30', '05:00']] }),
      springWeekend,
    );

    assert.deepEqual(intervals, [
      createInterval('2027-03-14T03:00-04:00', '2027-03-14T05:00-04:00'),
    ]);
  });

  it('is open for 25 hours on the day that repeats an hour', () => {
    const intervals = listOpenIntervals(
      createListing({ sun: [['00:00', '24:00']] }),
      autumnWeekend,
    );

    assert.deepEqual(intervals, [createInterval('2027-11-07T04:00Z', '2027-11-08T05:00Z')]);
  });

  it('merges windows that touch at midnight', () => {
    const listing = createListing({ mon: [['18:00', '24:00']], tue: [['00:00', '06:00']] });

    assert.deepEqual(listOpenIntervals(listing, januaryWeek), [
      createInterval('2027-01-11T18:00-05:00', '2027-01-12T06:00-05:00'),
    ]);
  });

  it('reads an end equal to the start as 24 hours', () => {
    const listing = createListing({ mon: [['08:00', '08:00']] });

    assert.deepEqual(listOpenIntervals(listing, januaryWeek), [
      createInterval('2027-01-11T08:00-05:00', '2027-01-12T08:00-05:00'),
    ]);
  });

  it('ends an overnight window where a blocked date starts', () => {
    const listing = createListing({ mon: [['18:00', '06:00']] }, ['2027-01-12']);

    assert.deepEqual(listOpenIntervals(listing, januaryWeek), [
      createInterval('2027-01-11T18:00-05:00', '2027-01-12T00:00-05:00'),
    ]);
  });
});

describe('isOpenDuring', () => {
  it('accepts Sunday 00:30-01:30 in a Saturday window of 18:00-02:00', () => {
    const range = createInterval('2027-01-17T00:30-05:00', '2027-01-17T01:30-05:00');

    assert.equal(isOpenDuring(createListing({ sat: [['18:00', '02:00']] }), range), true);
  });

  it('refuses a range that spans the gap between two windows', () => {
    const listing = createListing({
      mon: [
        ['08:00', '12:00'],
        ['13:00', '18:00'],
      ],
    });
    const range = createInterval('2027-01-11T11:00-05:00', '2027-01-11T14:00-05:00');

    assert.equal(isOpenDuring(listing, range), false);
  });
});

/** The rule itself, applied to what a clock at the listing shows at one instant. */
function isOpenByLocalClock({ availability, blockedDates, timeZone }, timeMs) {
  const localTime = DateTime.fromMillis(timeMs, { zone: timeZone });
  const time = localTime.toFormat('HH:mm');
  const isInWindowOfToday = availability[WEEKDAYS.at(localTime.weekday - 1)].some(
    ([start, end]) => time >= start && (time < end || end <= start),
  );
  const isInWindowOfYesterday = availability[WEEKDAYS.at(localTime.weekday - 2)].some(
    ([start, end]) => end <= start && time < end,
  );
  return (
    (isInWindowOfToday || isInWindowOfYesterday) && !blockedDates.includes(localTime.toISODate())
  );
}

// Changes of an hour, of half an hour and at midnight, in both directions, and zones with none.
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-06-01'],
  ['Pacific/Kiritimati', '2028-02-29'],
];

const clockTimes = fc
  .nat(48)
  .map((index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`);
const dayWindows = fc.array(fc.tuple(clockTimes, clockTimes), { maxLength: 3 });
const scenarios = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES),
    fc.record(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayWindows]))),
    fc.constantFrom(false, false, true),
  )
  .map(([[timeZone, date], availability, isDateBlocked]) => ({
    listing: { timeZone, availability, blockedDates: isDateBlocked ? [date] : [] },
    range: { startMs: toEpochMs(date) - DAY_MS, endMs: toEpochMs(date) + DAY_MS },
  }));

['UTC', 'America/Los_Angeles', 'Pacific/Auckland'].forEach((processTimeZone, index) => {
  describe(`listOpenIntervals with TZ=${processTimeZone}`, () => {
    const options = { seed: index + 1, numRuns: 100 };

    beforeEach(() => {
      vi.stubEnv('TZ', processTimeZone);
    });

    it('holds exactly the instants at which the local clock is in a window', () => {
      const property = fc.property(scenarios, ({ listing, range }) => {
        const intervals = listOpenIntervals(listing, range);

        for (let timeMs = range.startMs; timeMs < range.endMs; timeMs += STEP_MS) {
          const isOpen = intervals.some(
            ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
          );
          assert.equal(isOpen, isOpenByLocalClock(listing, timeMs));
        }
      });

      fc.assert(property, options);
    });

    it('returns sorted intervals that neither touch nor overlap', () => {
      const property = fc.property(scenarios, ({ listing, range }) => {
        const boundaries = listOpenIntervals(listing, range).flatMap(({ startMs, endMs }) => [
          startMs,
          endMs,
        ]);

        assert.deepEqual(
          boundaries,
          [...new Set(boundaries)].sort((first, second) => first - second),
        );
      });

      fc.assert(property, options);
    });
  });
});
