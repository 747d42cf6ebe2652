import { foldForSearch } from '../text';

export type DivisionKind = 'part' | 'chapter' | 'appendix' | 'other';

/** The longest term below has fewer characters, so longer text is not folded for a lookup. */
const MAX_TERM_LENGTH = 40;
/** Most lookups are one such word, for which folding is several times slower than needed. */
const ASCII_WORD = /^[A-Za-z\d]+$/;
const IGNORED_CHARACTERS = /[\s.:：'’_-]/g;

/** Returns `text` without case, accents, spaces and punctuation, or "" if it is too long. */
export function toTermKey(text: string): string {
  if (text.length > MAX_TERM_LENGTH) return '';
  return ASCII_WORD.test(text)
    ? text.toUpperCase()
    : foldForSearch(text).replace(IGNORED_CHARACTERS, '');
}

/** Returns a predicate for the comma-separated `terms`, which compares by `toTermKey`. */
export function createTermMatcher(terms: string): (text: string) => boolean {
  const termKeys = new Set(terms.split(',').map((term) => toTermKey(term.trim())));
  return (text) => termKeys.has(toTermKey(text));
}

export const isContentsHeading = createTermMatcher(`
  contents, table of contents, brief contents, detailed contents, contents at a glance, toc,
  table of content, arrangement of sections, arrangement of articles, table of provisions,
  short contents, contents in detail, summary of contents,
  inhalt, inhaltsverzeichnis, inhaltsübersicht, sommaire, table des matières, contenido,
  contenidos, tabla de contenido, tabla de contenidos, índice general, índice de contenidos,
  sumario, sommario, indice generale, conteúdo, inhoud, inhoudsopgave, innehåll,
  innehållsförteckning, indhold, indholdsfortegnelse, innhold, sisällys, sisällysluettelo, sisältö,
  spis treści, obsah, tartalom, tartalomjegyzék, cuprins, sadržaj, içindekiler, daftar isi,
  mục lục, содержание, оглавление, зміст, съдържание, περιεχόμενα, תוכן, תוכן העניינים,
  תוכן עניינים, المحتويات, فهرس المحتويات, جدول المحتويات, فهرست مطالب, विषय सूची, अनुक्रम,
  अनुक्रमणिका, সূচিপত্র, πίνακας περιεχομένων, สารบัญ, 目录, 目錄, 目次, もくじ, 목차, 차례`);

/** These words head the contents in some languages and documents, and name the index in others. */
export const isIndexHeading = createTermMatcher('index, índice, الفهرس, فهرس, فهرست');

/** Titles that belong to the whole book and not to a chapter. */
export const isBookMatterTitle = createTermMatcher(`
  cover, title page, copyright, dedication, foreword, preface, prologue, preamble, préambule, introduction, abstract,
  acknowledgments, acknowledgements, abbreviations, list of figures, list of tables, list of illustrations,
  list of symbols, list of abbreviations, acknowledgment, acknowledgement, dramatis personae,
  conclusion,
  conclusions, epilogue, afterword, postscript, appendix, appendices, appendixes, notes, endnotes,
  glossary, bibliography, references, works cited, further reading, index, subject index,
  author index, credits, contributors, about the author, about the authors, colophon, vorwort,
  geleitwort, einleitung, abkürzungsverzeichnis, nachwort, danksagung, anhang, anmerkungen,
  glossar, literatur, literaturverzeichnis, register, sachverzeichnis, stichwortverzeichnis,
  avant-propos, remerciements, postface, annexe, annexes, glossaire, bibliographie, prólogo,
  prefacio, introducción, agradecimientos, conclusiones, epílogo, apéndice, apéndices, anexos,
  glosario, bibliografía, índice, índice analítico, índice alfabético, índice remissivo,
  introdução, referências, prefazione, introduzione, ringraziamenti, appendice, glossario,
  voorwoord, nawoord, предисловие, введение, заключение, послесловие, эпилог, приложения,
  литература, список литературы, предметный указатель, مقدمة, الخاتمة, خاتمة, المراجع, 前言, 序言,
  后记, 後記, 附录, 附錄, 付録, 参考文献, 參考文獻, 索引, 致谢, あとがき, おわりに, 참고문헌, 찾아보기`);

/** Titles that close a chapter. */
export const isChapterMatterTitle = createTermMatcher(`
  exercises, problems, questions, review questions, review, summary, chapter summary,
  chapter review, key terms, key points, übungen, aufgaben, übungsaufgaben, exercices, résumé,
  ejercicios, problemas, resumen, esercizi, exercícios, opgaven, oefeningen, zadania, упражнения,
  задачи, تمارين, 习题, 習題, 练习, 思考题, 小结, 本章小结, 演習問題, 練習問題, まとめ, 연습문제`);

/** First words of titles that stand between two chapters. */
export const isInterludeWord = createTermMatcher(
  'interlude, intermezzo, intermission, interludio, zwischenspiel, интерлюдия',
);

const DIVISION_WORDS: [DivisionKind, string][] = [
  [
    'part',
    `volume vol book title subtitle division part unit
     band buch teil tome livre partie tomo libro livro parte unidad deel
     del osa część část rész kısım bagian phần том книга часть частина μέρος חלק الجزء الباب بخش
     भाग 卷 巻 编 編 篇 部 部分 单元 單元 부 편`,
  ],
  [
    'chapter',
    `chapter chap ch kapitel kapittel chapitre capítulo capitolo capitolul cap hoofdstuk luku
     rozdział kapitola fejezet bölüm bab chương глава розділ κεφάλαιο פרק الفصل فصل अध्याय บทที่
     章 回 장`,
  ],
  [
    'appendix',
    `appendix annex schedule anhang anlage annexe appendice apéndice anexo allegato bijlage bilaga
     dodatek приложение додаток ملحق الملحق 附录 附錄 付録 부록`,
  ],
  [
    'other',
    `section sec subsection subchapter subpart article art rule lesson
     lecture session module week day act scene 分编 分編 조 관 หมวด ส่วนที่ มาตรา mục điều άρθρο المادة ماده
     § abschnitt unterabschnitt artikel titel lektion titre leçon sección título artículo
     lección tema seção sezione lezione раздел статья урок المبحث المطلب الدرس 节 節 条 條 款 项 項
     课 課 讲 講 話 절 과`,
  ],
];

const DIVISION_KINDS = new Map(
  DIVISION_WORDS.flatMap(([kind, words]) =>
    words.split(/\s+/).map((word) => [toTermKey(word), kind] as const),
  ),
);

/** Returns the kind of division that `word` names, such as "chapter" for "Kapitel". */
export function getDivisionKind(word: string): DivisionKind | undefined {
  return DIVISION_KINDS.get(toTermKey(word));
}
