import { splitWords } from './words';

/** Slavic languages and Finnish have the form that follows a day. Some rows are abbreviations. */
const [ENGLISH_NAMES = [], ...OTHER_LANGUAGES] = [
  'january february march april may june july august september october november december',
  'januar februar märz april mai juni juli august september oktober november dezember',
  'jänner feber mrz apr mai jun jul aug sep okt nov dez',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'januari februari maart april mei juni juli augustus september oktober november december',
  'jan feb mrt apr mei jun jul aug sep okt nov dec',
  'januari februari marts april maj juni juli augusti september oktober november desember',
  'januari februari maret april mei juni juli agustus september oktober november desember',
  'tammikuuta helmikuuta maaliskuuta huhtikuuta toukokuuta kesäkuuta heinäkuuta elokuuta syyskuuta lokakuuta marraskuuta joulukuuta',
  'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  'ledna února března dubna května června července srpna září října listopadu prosince',
  'január február március április május június július augusztus szeptember október november december',
  'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  'ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık',
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
  'январь февраль март апрель май июнь июль август сентябрь октябрь ноябрь декабрь',
  'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
].map(splitWords);

const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the month, from 1, that a word of `splitWords` names or abbreviates without ambiguity. */
export function findMonth(word: string): number | undefined {
  if (word.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const listMonths = (names: string[]): number[] =>
    names
      .map((name, index) => (name.startsWith(word) ? index + 1 : 0))
      .filter((month) => month > 0);
  const [englishMonth] = listMonths(ENGLISH_NAMES);
  if (englishMonth) return englishMonth;
  const [month, otherMonth] = new Set(OTHER_LANGUAGES.flatMap(listMonths));
  return otherMonth ? undefined : month;
}
