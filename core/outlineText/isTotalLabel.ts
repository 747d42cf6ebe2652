import { createTermMatcher } from '../numbering/vocabulary';

const MAX_LABEL_LENGTH = 60;
/** The ends of "Total (3 documents)" and "Total: 17 pages". */
const COUNT_AFTER_LABEL = /\(\d.*\)$|(?:: ?\d+ \p{L}+| \d+ (?:pages|pp\.?))$/u;

const isTotalTerm = createTermMatcher(`
  total, totals, grand total, subtotal, total pages, total number of pages, page total, summe,
  zwischensumme, gesamtsumme, gesamt, insgesamt, total général, sous-total, total general, totale,
  totaal, razem, итого, всего, المجموع, 合计, 总计, 小计, 合計, 總計, 総計, 小計, 합계`);

/** Whether `text` labels the total below a list or a table. "Total Eclipse" does not. */
export function isTotalLabel(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && isTotalTerm(text.replace(COUNT_AFTER_LABEL, ''));
}
