import type { Report } from './report';
import { getAxisPosition } from '../trend/axis';
import { buildDayAxis } from '../trend/dayAxis';
import { buildValueAxis } from '../trend/valueAxis';
import { convertMass, type MassUnit } from '../units/units';

const WIDTH = 680;
const HEIGHT = 230;
const PLOT = { left: 52, top: 10, width: 598, height: 196 };
/** A longer series gets smaller dots. */
const MAX_SPARSE_DAY_COUNT = 400;

/** Returns an SVG element with a dot for each day's weight and a line for the trend weight. */
export function formatReportChart({ days, trendDays }: Report, massUnit: MassUnit): string {
  const weights = trendDays.flatMap(({ weightKg, trendKg }) => [weightKg, trendKg]);
  const valueAxis = buildValueAxis(
    'weightKg',
    weights.map((weightKg) => convertMass(weightKg, massUnit)),
    massUnit,
  );
  const dayAxis = buildDayAxis(days);
  const getX = (day: number): string =>
    (PLOT.left + PLOT.width * getAxisPosition(dayAxis, day)).toFixed(1);
  const getY = (value: number): string =>
    (PLOT.top + PLOT.height * (1 - getAxisPosition(valueAxis, value))).toFixed(1);
  const formatPoint = (day: number, weightKg: number): string =>
    `${getX(day)},${getY(convertMass(weightKg, massUnit))}`;

  const valueTicks = valueAxis.ticks.map(
    ({ value, label }) => `
      <path d="M${PLOT.left},${getY(value)}h${PLOT.width}" stroke="#ccc" />
      <text x="${PLOT.left - 8}" y="${getY(value)}" dy="4" text-anchor="end">${label}</text>`,
  );
  const dayTicks = dayAxis.ticks.map(
    ({ value, label }) =>
      `<text x="${getX(value)}" y="${HEIGHT - 6}" text-anchor="middle">${label}</text>`,
  );
  // A segment of zero length with round caps is a dot.
  const dots = trendDays.map(({ day, weightKg }) => `M${formatPoint(day, weightKg)}h0`);
  const dotSize = trendDays.length > MAX_SPARSE_DAY_COUNT ? 2 : 3.5;
  const trendPoints = trendDays.map(({ day, trendKg }) => formatPoint(day, trendKg));

  return `
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">
      ${valueTicks.join('')}${dayTicks.join('')}
      <path d="${dots.join('')}" stroke="#888" stroke-width="${dotSize}" />
      <polyline points="${trendPoints.join(' ')}" fill="none" stroke="#000" stroke-width="2" />
    </svg>`;
}
