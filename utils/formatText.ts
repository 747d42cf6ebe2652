/** Returns "1,208". `Intl.NumberFormat` would load its locale data at launch. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 page" or "1,208 pages". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "+2", "0" or "-2". */
export function formatOffset(offset: number): string {
  return `${offset > 0 ? '+' : ''}${offset}`;
}

export function formatTitle(title: string): string {
  return title.trim() === '' ? 'Untitled' : title;
}

/** Returns "page 12" or "no page", for use inside a sentence. */
export function formatPageReference(pageNumber: number | null): string {
  return pageNumber === null ? 'no page' : `page ${pageNumber}`;
}
