/** A page as a contents list prints it: an integer, a label such as "xii" or "A-1", or none. */
export type PrintedPage = number | string | null;

export interface ParsedEntry {
  level: number;
  title: string;
  printedPage: PrintedPage;
}
