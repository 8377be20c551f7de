import type { Db } from '@/db/database';
import { listReadingsOfMonth } from '@/db/historyQueries';
import { listMonthsAfter, listMonthsBefore, listMonthsWithin } from '@/db/monthQueries';
import type { Interval } from '@/domain/math/interval';
import {
  getHistoryItems,
  type HistoryItem,
  type HistoryPage,
  type MonthSummary,
} from '@/domain/readings/history';
import type { EpochDay } from '@/domain/time/localTime';

/** The readings to load on each side of the requested months, so that the list can scroll. */
export const MARGIN_READING_COUNT = 30;

interface HistoryRequest {
  memberId: string;
  /** The first days of the oldest and the newest month. */
  months: Interval;
  now: number;
}

export interface History {
  items: HistoryItem[];
  /** The requested months with their margins. Requesting these loads the next margins. */
  loadedMonths: Interval;
}

/** One member's pages by month. */
export type PageCache = Map<EpochDay, HistoryPage>;

/** Reads only the pages that `cache` lacks or holds in an older revision, and stores them there. */
export async function loadHistory(
  db: Db,
  { memberId, months, now }: HistoryRequest,
  cache: PageCache,
): Promise<History> {
  const newerMonths = await listMonthsAfter(db, memberId, months.max, MARGIN_READING_COUNT);
  const olderMonths = await listMonthsBefore(db, memberId, months.min, MARGIN_READING_COUNT + 1);
  const newerMargin = takeMargin(newerMonths);
  const olderMargin = takeMargin(olderMonths);
  const loadedMonths = {
    min: olderMargin.at(-1)?.month ?? months.min,
    max: newerMargin.at(-1)?.month ?? months.max,
  };
  const summaries = [
    ...newerMargin.reverse(),
    ...(await listMonthsWithin(db, memberId, months)),
    ...olderMargin,
  ];

  const pages: HistoryPage[] = [];
  for (const summary of summaries) pages.push(await loadPage(db, memberId, summary, cache));
  const olderAverageKg = olderMonths[olderMargin.length]?.averageKg ?? null;
  return { items: getHistoryItems(pages, olderAverageKg, now), loadedMonths };
}

/** Returns the shortest prefix of `months` that holds `MARGIN_READING_COUNT` readings, or all. */
function takeMargin(months: MonthSummary[]): MonthSummary[] {
  const margin: MonthSummary[] = [];
  let readingCount = 0;
  for (const month of months) {
    if (readingCount >= MARGIN_READING_COUNT) break;
    margin.push(month);
    readingCount += month.readingCount;
  }
  return margin;
}

async function loadPage(
  db: Db,
  memberId: string,
  summary: MonthSummary,
  cache: PageCache,
): Promise<HistoryPage> {
  const cachedPage = cache.get(summary.month);
  if (cachedPage?.revision === summary.revision) return cachedPage;
  const page = { ...summary, readings: await listReadingsOfMonth(db, memberId, summary.month) };
  cache.set(page.month, page);
  return page;
}
