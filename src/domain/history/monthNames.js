// Month names as createSearchKey returns them, January first. A slash separates other spellings.
const MONTH_NAMES_BY_LANGUAGE = {
  english: 'january february march april may june july august september october november december',
  german:
    'januar/janner februar marz/mrz april mai juni juli august september oktober november dezember',
  french: 'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  spanish:
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  portuguese:
    'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
  italian:
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  dutch:
    'januari februari maart/mrt april mei juni juli augustus september oktober november december',
  scandinavian:
    'januari februari marts april maj juni juli augusti september oktober november desember',
  polish:
    'stycznia lutego marca kwietnia maja czerwca lipca sierpnia wrzesnia pazdziernika listopada grudnia',
  czech:
    'ledna unora brezna dubna kvetna cervna/cvn cervence/cvc srpna zari rijna listopadu prosince',
  hungarian:
    'januar februar marcius aprilis majus junius julius augusztus szeptember oktober november december',
  romanian:
    'ianuarie februarie martie aprilie mai iunie iulie august septembrie octombrie noiembrie decembrie',
  indonesian:
    'januari februari maret april mei juni juli agustus/agt september oktober november desember',
  ukrainian:
    'січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня',
  turkish: 'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  russian:
    'января февраля марта апреля мая/маи июня/июнь июля/июль августа сентября октября ноября декабря',
};

const MIN_ABBREVIATION_LENGTH = 3;

const MONTH_NAMES = Object.values(MONTH_NAMES_BY_LANGUAGE).flatMap((names) =>
  names
    .split(' ')
    .flatMap((spellings, index) => spellings.split('/').map((name) => [name, index + 1])),
);

// Every name and abbreviation. One that starts two months' names, such as "jui", maps to null.
const MONTH_NUMBERS = new Map();
for (const [name, monthNumber] of MONTH_NAMES) {
  for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length += 1) {
    const prefix = name.slice(0, length);
    const isAmbiguous = MONTH_NUMBERS.has(prefix) && MONTH_NUMBERS.get(prefix) !== monthNumber;
    MONTH_NUMBERS.set(prefix, isAmbiguous ? null : monthNumber);
  }
}

/** Returns 1–12 for a month's name or abbreviation, or for "12月" and "12월"; otherwise null. */
export function findMonthNumber(nameKey) {
  return Number.parseInt(nameKey, 10) || (MONTH_NUMBERS.get(nameKey) ?? null);
}
