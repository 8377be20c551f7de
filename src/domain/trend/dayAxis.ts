import type { Axis, AxisTick } from './axis';
import { countDays } from './trendPeriod';
import type { Interval } from '../math/interval';
import { getYear, getYearDays, listYears } from '../time/calendarYear';
import { type DayStyle, formatDay } from '../time/dateFormat';
import { type EpochDay, getFirstDayOfMonth } from '../time/localTime';

const MAX_DAYS_WITH_WEEKDAYS = 7;
const MAX_DAYS_WITH_DATES = 180;
const MAX_DAYS_WITH_MONTHS = 730;
const MAX_YEAR_TICK_COUNT = 5;

/** Gives each of `days` the same width, with its point in the middle. */
export function buildDayAxis(days: Interval, today?: EpochDay): Axis {
  return { min: days.min - 0.5, max: days.max + 0.5, ticks: listTicks(days, today) };
}

function listTicks(days: Interval, today?: EpochDay): AxisTick[] {
  const { min, max } = days;
  const dayCount = countDays(days);
  if (dayCount <= MAX_DAYS_WITH_WEEKDAYS) {
    return Array.from({ length: dayCount }, (_, index) => createTick(min + index, 'weekday'));
  }
  if (dayCount > MAX_DAYS_WITH_MONTHS) return listYearTicks(days);

  const hasDates = dayCount <= MAX_DAYS_WITH_DATES;
  const endStyle = hasDates ? 'monthDay' : 'shortMonthYear';
  const middleDay = min + Math.round(dayCount / 2);
  return [
    createTick(min, endStyle),
    hasDates
      ? createTick(middleDay, 'monthDay')
      : createTick(getFirstDayOfMonth(middleDay), 'month'),
    max === today ? { value: max, label: 'Today' } : createTick(max, endStyle),
  ];
}

function listYearTicks(days: Interval): AxisTick[] {
  const years = listYears(days).filter((year) => getYearDays(year).min >= days.min);
  const step = Math.ceil(years.length / MAX_YEAR_TICK_COUNT);
  return years
    .filter((year) => (getYear(days.max) - year) % step === 0)
    .map((year) => createTick(getYearDays(year).min, 'year'));
}

function createTick(day: EpochDay, style: DayStyle): AxisTick {
  return { value: day, label: formatDay(day, style) };
}
