import { createTermMatcher } from '../../numbering/vocabulary';

export const isTitleName = createTermMatcher(`
  title, titles, titel, titre, título, titolo, tytuł, название, заголовок, العنوان, 标题, 標題,
  タイトル, 제목, bookmark, heading, song title, chapter title, section title, bookmark title`);
/** These name the title column only in a table without one of the names above. */
export const isAlternativeTitleName = createTermMatcher(`
  name, nom, nombre, song, song name, tune, piece, document, description, topic, text, entry,
  chapter, section, kapitel, chapitre, capítulo`);
export const isPageName = createTermMatcher(`
  page, pages, page(s), p, pp, pg, page number, page no, page #, page range, pdf page, start,
  start page, first page, from, seite, seiten, página, páginas, strona, страница, стр, الصفحة, 页,
  页码, 頁, 頁碼, ページ, 쪽, 페이지`);
export const isLevelName = createTermMatcher(`
  level, depth, indent, ebene, niveau, nivel, livello, poziom, уровень, المستوى, 级别, 层级, 階層,
  レベル, 수준`);
