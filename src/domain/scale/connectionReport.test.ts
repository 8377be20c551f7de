import { appendReportEntry, MAX_REPORT_ENTRY_COUNT } from './connectionReport';

const NOTIFICATION = { type: 'notification', byteCount: 22 };
const DISCONNECTION = { type: 'disconnection' };

/** The time of each event is its index. */
const createEntries = (events) => events.reduce(appendReportEntry, []);

it('keeps only the newest entries', () => {
  const entries = createEntries(Array(500).fill([NOTIFICATION, DISCONNECTION]).flat());
  expect(entries).toHaveLength(MAX_REPORT_ENTRY_COUNT);
  expect(entries.at(-1).time).toBe(999);
});

it('counts the notifications of each connection separately', () => {
  const entries = createEntries([NOTIFICATION, NOTIFICATION, DISCONNECTION, NOTIFICATION]);
  expect(entries.map((entry) => entry.occurrenceCount)).toEqual([2, 1, 1]);
});
