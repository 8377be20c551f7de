import escapeHtml from 'escape-html';

import { getWeightChange, type Report } from './report';
import { formatReportChart } from './reportChart';
import { describeMethods } from './reportMethods';
import { REPORT_STYLE } from './reportStyle';
import type { Reading } from '../readings/reading';
import { formatDay } from '../time/dateFormat';
import { type EpochDay, getLocalDay, parseIsoDate } from '../time/localTime';
import { formatHeight, formatMetric, formatNumber, formatQuantity } from '../units/quantity';
import type { MassUnit } from '../units/units';

export interface ReportOptions {
  massUnit: MassUnit;
  includesNotes: boolean;
  today: EpochDay;
}

const SEX_LABELS = { male: 'Male', female: 'Female' };

export function formatReportHtml(
  report: Report,
  { massUnit, includesNotes, today }: ReportOptions,
): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <title>Weight report</title>
      <style>${REPORT_STYLE}</style>
      ${formatHeader(report, massUnit)}
      ${formatSummary(report, massUnit)}
      ${formatReportChart(report, massUnit)}
      <p class="caption">Weight in ${massUnit}. Dots: the last reading of each day. Line: the trend, which evens out daily changes.</p>
      <section>
        <h2>What is measured and what is estimated</h2>
        ${describeMethods(report)
          .map((text) => `<p>${text}</p>`)
          .join('')}
        <p class="caption">Made with Barefoot on ${formatDate(today)}. Barefoot is not a medical device.</p>
      </section>
      ${formatMonths(report, massUnit)}
      ${includesNotes && report.notes.length > 0 ? formatNotes(report, massUnit) : ''}
    </html>`;
}

function formatHeader({ member, days }: Report, massUnit: MassUnit): string {
  const facts = [
    SEX_LABELS[member.sex],
    `born ${formatDate(parseIsoDate(member.birthDate))}`,
    formatHeight(member.heightCm, massUnit),
  ];
  if (member.targetWeightKg !== null)
    facts.push(`target ${formatMetric('weightKg', member.targetWeightKg, massUnit)}`);
  return `
    <header>
      <p class="label">Weight report · ${formatDate(days.min)} – ${formatDate(days.max)}</p>
      <h1>${escapeHtml(member.name)}</h1>
      <p>${facts.join(' · ')}</p>
    </header>`;
}

function formatSummary(report: Report, massUnit: MassUnit): string {
  const { quantity, percentText } = getWeightChange(report, massUnit);
  function formatReading(label: string, reading: Reading): string {
    const height =
      reading.heightCm === report.member.heightCm
        ? ''
        : ` at ${formatHeight(reading.heightCm, massUnit)}`;
    const caption = `${formatDate(getLocalDay(reading))} · BMI ${formatNumber(reading.bmi, 1)}${height}`;
    return formatFigure(label, formatMetric('weightKg', reading.weightKg, massUnit), caption);
  }
  return `
    <div class="summary">
      ${formatReading('Start', report.first)}
      ${formatReading('Latest', report.latest)}
      ${formatFigure('Change', formatQuantity(quantity), `${percentText} of the start weight`)}
    </div>`;
}

function formatFigure(label: string, value: string, caption: string): string {
  return `<div><span class="label">${label}</span><strong>${value}</strong><span class="caption">${caption}</span></div>`;
}

function formatMonths({ months }: Report, massUnit: MassUnit): string {
  const hasFat = months.some(({ fatPct }) => fatPct !== null);
  const headers = [
    'Month',
    'Readings',
    'Weight',
    'BMI',
    ...(hasFat ? ['Body fat (estimate)'] : []),
  ];
  const rows = months.map(({ month, readingCount, weightKg, bmi, fatPct }) => [
    formatDay(month, 'monthYear'),
    formatNumber(readingCount),
    formatMetric('weightKg', weightKg, massUnit),
    formatMetric('bmi', bmi, massUnit),
    ...(hasFat ? [formatMetric('fatPct', fatPct, massUnit)] : []),
  ]);
  return `<h2>Monthly averages</h2>${formatTable(headers, rows)}`;
}

function formatNotes({ notes }: Report, massUnit: MassUnit): string {
  const rows = notes.map((entry) => [
    formatDate(getLocalDay(entry)),
    formatMetric('weightKg', entry.weightKg, massUnit),
    entry.note,
  ]);
  return `<h2>Notes</h2><div class="notes">${formatTable(['Date', 'Weight', 'Note'], rows)}</div>`;
}

function formatTable(headers: string[], rows: string[][]): string {
  return `<table><thead>${formatRow('th', headers)}</thead>${rows.map((row) => formatRow('td', row)).join('')}</table>`;
}

function formatRow(tag: 'th' | 'td', cells: string[]): string {
  return `<tr>${cells.map((text) => `<${tag}>${escapeHtml(text)}</${tag}>`).join('')}</tr>`;
}

function formatDate(day: EpochDay): string {
  return formatDay(day, 'monthDayYear');
}
