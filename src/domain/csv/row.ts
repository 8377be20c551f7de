import { parseOrigin, unescapeFormula } from './barefootFormat';
import { type DataRecord, getCell, isBlankCell } from './dataRecords';
import type { DateTimeParser } from './dateTimeCell';
import { isWeightRecordType } from './headerHints';
import type { RowProblem, ValueProblem } from './problems';
import { parseQuantityCell } from './quantityCell';
import { parseRowInstant } from './rowInstant';
import { parseCompositionValue, parseWeight } from './rowMetrics';
import type { ImportRow } from '../import/importRow';
import { isWithin } from '../math/interval';
import { HEIGHT_RANGE_CM } from '../members/member';
import { MAX_NOTE_LENGTH } from '../readings/reading';
import type { MassUnit } from '../units/units';

export interface RowOptions {
  parseDateTime: DateTimeParser;
  massUnit: MassUnit | null;
  delimiter: string;
  now: number;
  /** Receives each optional value that the returned row lacks. */
  onOmitValue: (problem: ValueProblem, lineNumber: number) => void;
}

/** A decoder puts it where the bytes are not UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function parseRow(record: DataRecord, options: RowOptions): ImportRow | RowProblem {
  const { layout, lineNumber, timeText } = record;
  const { onOmitValue } = options;
  if (hasShiftedCells(record)) return { reason: 'extraCells' };
  if (layout.columns.has('recordType') && !isWeightRecordType(getCell(record, 'recordType'))) {
    return { reason: 'otherRecordType' };
  }
  const instant = parseRowInstant(record, options.parseDateTime, options.now);
  if ('reason' in instant) return instant;
  const weight = parseWeight(record, options.massUnit);
  if ('reason' in weight) return weight;
  if (!instant.hasTime && !isBlankCell(timeText)) {
    onOmitValue({ reason: 'invalidTime', cellText: timeText }, lineNumber);
  }

  const heightCm = parseQuantityCell(getCell(record, 'heightCm'), 'cm')?.amount ?? NaN;
  // One literal, because spreading parts into a row takes longer than parsing it.
  return {
    takenAt: instant.takenAt,
    utcOffsetMinutes: instant.utcOffsetMinutes,
    weightKg: weight.weightKg,
    fatPct: parseCompositionValue(record, 'fatPct', weight, onOmitValue),
    visceralLevel: parseCompositionValue(record, 'visceralLevel', weight, onOmitValue),
    waterPct: parseCompositionValue(record, 'waterPct', weight, onOmitValue),
    skeletalMusclePct: parseCompositionValue(record, 'skeletalMusclePct', weight, onOmitValue),
    muscleMassKg: parseCompositionValue(record, 'muscleMassKg', weight, onOmitValue),
    boneMassKg: parseCompositionValue(record, 'boneMassKg', weight, onOmitValue),
    proteinPct: parseCompositionValue(record, 'proteinPct', weight, onOmitValue),
    bmrKcal: parseCompositionValue(record, 'bmrKcal', weight, onOmitValue),
    bodyAge: parseCompositionValue(record, 'bodyAge', weight, onOmitValue),
    note: parseNote(record, options),
    personName: unescapeFormula(getCell(record, 'personName')) || null,
    heightCm: isWithin(heightCm, HEIGHT_RANGE_CM) ? heightCm : null,
    origin: layout.isBarefootExport ? parseOrigin(record) : null,
  };
}

/** An unquoted delimiter, such as a decimal comma, moves every later value to another column. */
function hasShiftedCells(record: DataRecord): boolean {
  const { cells, layout } = record;
  if (cells.length <= layout.meanings.length) return false;
  if (isNoteLast(record)) return /^\d+$/.test(getCell(record, 'note'));
  return cells.slice(layout.meanings.length).some((cell) => /\d/.test(cell));
}

function isNoteLast({ layout }: DataRecord): boolean {
  return layout.meanings.at(-1)?.field === 'note';
}

function parseNote(record: DataRecord, { delimiter, onOmitValue }: RowOptions): string | null {
  // A note is one line, as when it is typed.
  const note = getNoteText(record, delimiter).replace(/\s+/g, ' ').trim();
  if (!record.layout.isBarefootExport && note.includes(REPLACEMENT_CHARACTER)) {
    onOmitValue({ reason: 'noteEncoding' }, record.lineNumber);
    return null;
  }
  if (note.length <= MAX_NOTE_LENGTH) return note || null;
  onOmitValue({ reason: 'noteTooLong' }, record.lineNumber);
  return note.slice(0, MAX_NOTE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}

/** A note in the last column keeps its unquoted delimiters. */
function getNoteText(record: DataRecord, delimiter: string): string {
  const { cells, layout } = record;
  const index = layout.columns.get('note')?.index;
  if (index === undefined) return '';
  if (layout.isBarefootExport) return unescapeFormula(cells[index] ?? '');
  const parts = cells.slice(index, isNoteLast(record) ? undefined : index + 1);
  const text = parts
    .filter((part) => part !== '')
    .join(delimiter)
    .trim();
  return isBlankCell(text) ? '' : text;
}
