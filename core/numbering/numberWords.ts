import { toTermKey } from './vocabulary';

/** Each list counts from 1. A slash separates forms of one number. */
const COUNTING_WORDS = [
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
   seventeen eighteen nineteen`,
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
   fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
  'eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf',
  `erster/erstes zweiter/zweites dritter/drittes vierter/viertes fünfter/fünftes sechster/sechstes
   siebter/siebtes/siebenter achter/achtes neunter/neuntes zehnter/zehntes elfter/elftes
   zwölfter/zwölftes`,
  'un deux trois quatre cinq',
  'premier/première/ier/1er deuxième/seconde troisième quatrième cinquième sixième',
  'uno dos tres cuatro cinco',
  `primero/primera/primeiro/primeira/primo/prima segundo/segunda/secondo/seconda
   tercero/tercera/terceiro/terceira/terzo/terza cuarto/cuarta/quarto/quarta quinto/quinta
   sexto/sexta séptimo/séptima octavo/octava noveno/novena décimo/décima`,
  'een/eerste twee/tweede drie/derde',
  'первая вторая третья четвёртая пятая шестая седьмая восьмая девятая десятая',
  'الأول/الحادي الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر',
  'اول دوم سوم چهارم پنجم ششم هفتم هشتم نهم دهم',
];
const ENGLISH_TENS = 'ten twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES_BY_KEY = new Map([
  ...COUNTING_WORDS.flatMap((words) => listValues(words, 1)),
  ...listValues(ENGLISH_TENS, 10),
]);

function listValues(words: string, step: number): [string, number][] {
  return words
    .split(/\s+/)
    .flatMap((forms, index) =>
      forms.split('/').map((word): [string, number] => [toTermKey(word), (index + 1) * step]),
    );
}

/** Returns the value of "Three", "Twenty-One" or "zweiter", or else null. */
export function parseNumberWord(text: string): number | null {
  let sum = 0;
  for (const word of text.split('-')) {
    const value = VALUES_BY_KEY.get(toTermKey(word));
    if (value === undefined) return null;
    sum += value;
  }
  return sum;
}
