import { foldText } from '../../shared/text';

// English, German, French, Spanish, Portuguese, Italian, Dutch, the Nordic languages, Polish, Czech,
// Romanian, Hungarian, Turkish and Russian, with the forms that a date puts them in.
const MONTH_NAMES = [
  'january januar jänner janvier enero janeiro gennaio januari tammikuuta styczeń stycznia leden ledna ianuarie ocak январь января',
  'february februar février febrero fevereiro febbraio februari helmikuuta luty lutego únor února februarie şubat февраль февраля',
  'march märz maerz mrz mars marzo março maart mrt marts maaliskuuta marzec marca březen března martie március mart март марта',
  'april avril abril aprile huhtikuuta kwiecień kwietnia duben dubna aprilie április nisan апрель апреля',
  'may mai mayo maio maggio mei maj toukokuuta maja květen května május mayıs май мая',
  'june juni juin junio junho giugno kesäkuuta czerwiec czerwca červen června iunie június haziran июнь июня',
  'july juli juillet julio julho luglio heinäkuuta lipiec lipca červenec července iulie július temmuz июль июля',
  'august août agosto augustus augusti elokuuta sierpień sierpnia srpen srpna augusztus ağustos август августа',
  'september septembre septiembre setiembre setembro settembre syyskuuta wrzesień września září septembrie szeptember eylül сентябрь сентября',
  'october oktober octobre octubre outubro ottobre lokakuuta październik października říjen října octombrie ekim октябрь октября',
  'november novembre noviembre novembro marraskuuta listopad listopada listopadu noiembrie kasım ноябрь ноября',
  'december dezember décembre diciembre dezembro dicembre desember joulukuuta grudzień grudnia prosinec prosince decembrie aralık декабрь декабря',
].map((names) => foldText(names).split(' '));

const SHORTEST_ABBREVIATION = 3;

function indexMonths(): Map<string, number | null> {
  const months = new Map<string, number | null>();
  const named = MONTH_NAMES.flatMap((names, index) => names.map((name) => ({ name, month: index + 1 })));
  for (const { name, month } of named) {
    for (let length = SHORTEST_ABBREVIATION; length < name.length; length++) {
      const start = name.slice(0, length);
      // "jui" begins both juin and juillet, so it names neither.
      months.set(start, months.has(start) && months.get(start) !== month ? null : month);
    }
  }
  for (const { name, month } of named) months.set(name, month);
  // Finnish November begins alike, but is never cut this short.
  return months.set('mar', 3);
}

const MONTHS = indexMonths();

/** The month, from 1, that a folded word names or abbreviates. */
export const monthNamed = (word: string): number | undefined => MONTHS.get(word) ?? undefined;
