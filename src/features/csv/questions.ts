import type { IconName } from '@/components/ui/Icon';
import type { DateOrder } from '@/domain/csv/calendarDate';
import { createDateTimeParser, toPhoneInstant } from '@/domain/csv/dateTimeCell';
import type { NotationAnswers, NotationQuestion } from '@/domain/csv/notation';
import { convertQuantity } from '@/domain/csv/quantityCell';
import { formatDay } from '@/domain/time/dateFormat';
import { getLocalDay } from '@/domain/time/localTime';
import { formatMetric, formatNumber } from '@/domain/units/quantity';
import { MASS_UNITS, type MassUnit } from '@/domain/units/units';

export interface Choice {
  label: string;
  /** What the file's example means with this answer. */
  example: string | undefined;
  answer: NotationAnswers;
}

interface QuestionContent {
  icon: IconName;
  title: string;
  message: string;
  choices: Choice[];
}

const ANSWER_LABELS: Record<MassUnit | DateOrder, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones',
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export function getQuestionContent(
  question: NotationQuestion,
  displayUnit: MassUnit,
  hidesNumbers: boolean,
): QuestionContent {
  if (question.status === 'needsMassUnit') {
    const amount = question.exampleWeight;
    return {
      icon: 'scale-outline',
      title: 'Which unit is this file in?',
      message: hidesNumbers
        ? 'The file doesn’t say.'
        : `The file doesn’t say. Its first weight is ${formatNumber(amount, 1)}.`,
      choices: MASS_UNITS.map((unit) => ({
        label: ANSWER_LABELS[unit],
        example: hidesNumbers ? undefined : formatExampleWeight(amount, unit, displayUnit),
        answer: { massUnit: unit },
      })),
    };
  }
  return {
    icon: 'calendar-outline',
    title: question.dateOrders.includes('yearFirst')
      ? 'What comes first in a date?'
      : 'Day or month first?',
    message: `The dates in this file can be read in more than one way. One of them is ${question.exampleDate}.`,
    choices: question.dateOrders.map((dateOrder) => ({
      label: ANSWER_LABELS[dateOrder],
      example: formatExampleDate(question.exampleDate, dateOrder),
      answer: { dateOrder },
    })),
  };
}

/** Returns "Pounds · Day first", or an empty string when nothing was asked. */
export function formatAnswers({ massUnit, dateOrder }: NotationAnswers): string {
  return [massUnit, dateOrder]
    .filter((answer) => answer !== undefined)
    .map((answer) => ANSWER_LABELS[answer])
    .join(' · ');
}

/** Returns "176.8 lb", or "176.8 lb is 80.2 kg" for a user who weighs in another unit. */
function formatExampleWeight(amount: number, unit: MassUnit, displayUnit: MassUnit): string {
  const text = `${formatNumber(amount, 1)} ${unit}`;
  if (unit === displayUnit) return text;
  const weightKg = convertQuantity({ amount, unit }, 'kg');
  return `${text} is ${formatMetric('weightKg', weightKg, displayUnit)}`;
}

function formatExampleDate(text: string, dateOrder: DateOrder): string | undefined {
  const dateTime = createDateTimeParser(dateOrder)(text);
  if (!dateTime) return undefined;
  return formatDay(getLocalDay(toPhoneInstant(dateTime.takenAt)), 'monthDayYear');
}
