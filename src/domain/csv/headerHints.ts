/** Reads the headers of people's own logs. The result is a hint, which the user confirms. */
import { type ColumnMeaning, findColumnMeaning } from './columns';
import { type CsvUnit, UNIT_BY_NAME } from './csvUnits';
import { normalizeName, parseNameList, splitWords } from './words';

const WEIGHT_NAMES =
  'weight, body weight, body mass, gewicht, körpergewicht, poids, peso, peso corporal, vikt, vægt, vekt, paino, waga, masa ciała, váha, hmotnost, súly, testsúly, greutate, ağırlık, berat, cân nặng, βάρος, вес, вага, משקל, وزن, น้ำหนัก, 体重, 體重, 체중, 몸무게';

// prettier-ignore
const HINTS: (ColumnMeaning & { names: string })[] = [
  { field: 'date',              unit: '',     names: 'start date, datum, fecha, data, dato, päivä, päivämäärä, tarih, tanggal, ngày, дата, 日付, 日時, 年月日, 測定日, 测量时间, 日期, 날짜' },
  { field: 'time',              unit: '',     names: 'zeit, uhrzeit, heure, hora, ora, tijd, tid, aika, czas, godzina, čas, saat, время, 時刻, 時間, 时间, 시간' },
  { field: 'year',              unit: '',     names: 'year, jahr, année, año, anno, jaar, år, rok, год, 年, 년' },
  { field: 'month',             unit: '',     names: 'month, monat, mois, mes, mese, maand, månad, miesiąc, месяц, 月, 월' },
  { field: 'day',               unit: '',     names: 'day, tag, jour, día, giorno, dag, dzień, день, 日, 일' },
  { field: 'personName',        unit: '',     names: 'who, benutzer, nom, prénom, nombre, usuario, persona, nome, naam, namn, navn, imię, имя, 名前, 姓名, 이름' },
  { field: 'note',              unit: '',     names: 'notiz, notizen, kommentar, kommentare, bemerkung, commentaire, commentaires, remarque, nota, notas, comentario, comentarios, observaciones, observações, commenti, opmerking, opmerkingen, notitie, uwagi, komentarz, заметка, комментарий, комментарии, メモ, コメント, 備考, 备注, 備註, 메모' },
  { field: 'weightKg',          unit: null,   names: `${WEIGHT_NAMES}, wt, mass, masse, masa, massa, масса` },
  { field: 'fatPct',            unit: '%',    names: 'bf, fett, körperfett, fettanteil, körperfettanteil, gras, graisse, graisse corporelle, grasa, grasa corporal, gordura, gordura corporal, grasso, grasso corporeo, vet, lichaamsvet, vetpercentage, kroppsfett, tłuszcz, жир, 体脂肪, 体脂肪率, 体脂, 体脂率, 體脂率, 체지방률' },
  { field: 'fatPct',            unit: null,   names: 'fettmasse, masse grasse, masa grasa, massa gorda, massa grassa, vetmassa, жировая масса, 体脂肪量, 脂肪量, 체지방량' },
  { field: 'visceralLevel',     unit: '',     names: 'visceral, viszeralfett, graisse viscérale, grasa visceral, gordura visceral, grasso viscerale, visceraal vet, 内臓脂肪, 内臓脂肪レベル, 内脏脂肪, 내장지방' },
  { field: 'waterPct',          unit: '%',    names: 'wasser, körperwasser, wasseranteil, eau, eau corporelle, agua, agua corporal, acqua, vocht, woda, вода, 体水分率, 水分, 체수분' },
  { field: 'waterPct',          unit: null,   names: 'hydratation, hidratación, hidratação, idratazione, hydratatie, 体水分量' },
  { field: 'skeletalMusclePct', unit: '%',    names: 'skelettmuskel, muscle squelettique, músculo esquelético, 骨格筋率' },
  { field: 'skeletalMusclePct', unit: null,   names: 'skelettmuskelmasse, masse musculaire squelettique, 骨格筋量, 골격근량' },
  { field: 'muscleMassKg',      unit: null,   names: 'muskelmasse, masse musculaire, masa muscular, massa muscular, massa muscolare, spiermassa, мышечная масса, 筋肉量, 肌肉量, 근육량' },
  { field: 'boneMassKg',        unit: null,   names: 'knochen, knochenmasse, masse osseuse, masa ósea, massa óssea, botmassa, костная масса, 骨量, 推定骨量, 골량' },
  { field: 'bmrKcal',           unit: 'kcal', names: 'grundumsatz, métabolisme de base, metabolismo basal, metabolismo basale, 基礎代謝, 基礎代謝量, 基础代谢, 기초대사량' },
  { field: 'bodyAge',           unit: 'yrs',  names: 'körperalter, stoffwechselalter, âge métabolique, edad metabólica, 体内年齢, 体年齢, 身体年龄' },
];

const HINT_BY_NAME = new Map(
  HINTS.flatMap(({ names, ...meaning }) =>
    parseNameList(names).map((name) => [name, meaning] as const),
  ),
);
const WEIGHT_WORDS = parseNameList(WEIGHT_NAMES);
const VALUE_NAMES = parseNameList(
  'value, amount, qty, wert, valeur, valor, valore, waarde, 値, 值',
);
/** Parts of the names of values that are calculated from a weight, or set beside it. */
const DERIVED_WORDS = parseNameList(
  'goal, target, ideal, optimal, trend, change, diff, delta, loss, lost, gain, lean, free, planned, predicted, projected, expected, start weight, starting, initial, moving, rolling, day avg, day average, bmi, imc, index, ziel, soll, wunsch, startgewicht, objectif, objetivo, obiettivo, streef, doel, målvikt, målvekt, målvægt, tavoite, docelowa, hedef, цель, 目標, 目标, 목표',
);
/** They join a name to its unit, as in "Weight in lbs". */
const PREPOSITIONS = ['in', 'en', 'em'];
const HEALTHKIT_PREFIX = 'hkquantitytypeidentifier';
/** The unit or the source in "Weight (kg)" and "Weight (Withings)". */
const BRACKETED_SUFFIX = /[([].*/;

export interface HeaderHint {
  /** What the whole name means in a known language. */
  meaning: ColumnMeaning | null;
  /** The unit anywhere in the header. */
  unit: CsvUnit | null;
  /** True for "Average weight" and for "Value". */
  mentionsWeight: boolean;
  /** True for "Goal weight" and for "BMI". */
  isDerived: boolean;
}

export function getHeaderHint(headerCell: string): HeaderHint {
  const words = splitWords(headerCell.replace(/([a-z\u3040-\ud7ff])([A-Z]|kg)/g, '$1 $2'));
  const unit = findHeaderUnit(words);
  const name = words
    .filter((word) => !UNIT_BY_NAME.has(word) && !PREPOSITIONS.includes(word))
    .join('');
  const named = findColumnMeaning(name) ?? HINT_BY_NAME.get(name);
  const meaning = named ? { field: named.field, unit: unit ?? named.unit } : null;
  return {
    meaning: findColumnMeaning(headerCell) ?? meaning,
    unit,
    mentionsWeight: VALUE_NAMES.includes(name) || WEIGHT_WORDS.some((word) => name.includes(word)),
    isDerived: DERIVED_WORDS.some((word) => name.includes(word)),
  };
}

/** Returns whether a cell of a `recordType` column marks its row as a weight. */
export function isWeightRecordType(cell: string): boolean {
  const name = normalizeName(cell.replace(BRACKETED_SUFFIX, '')).replace(HEALTHKIT_PREFIX, '');
  return WEIGHT_WORDS.includes(name) && !getHeaderHint(cell).isDerived;
}

/** Returns whether the column after a column of stones can hold the remaining pounds. */
export function isPoundsHeader(headerCell: string): boolean {
  return headerCell.trim() === '' || getHeaderHint(headerCell).unit === 'lb';
}

function findHeaderUnit(words: string[]): CsvUnit | null {
  const [unit = null, nextUnit] = words.map((word) => UNIT_BY_NAME.get(word)).filter(Boolean);
  return unit === 'st' && nextUnit === 'lb' ? 'st:lb' : unit;
}
