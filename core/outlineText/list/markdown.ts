const HEADING_MARKER = /^(#{1,6})\s/;
const CLOSING_HEADING_MARKER = / #{1,6}$/;
const BULLET = /^(?:[-*+–—·]\s|[•◦▪▫‣⁃●○■□►▸])(?:\[[ xX]\]\s)?/;
const MARKDOWN_SYNTAX = /^(?:#{1,6}|[-*+])\s|\*\*|\]\(/;
/** A horizontal rule, a heading's underline or a stray leader dot. */
const DECORATION = /^[-=*_~#.\s]*$/;

// The bounded quantifiers keep the time linear on a line of unmatched markers.
const LINK = /\[([^[\]]{1,300})\]\([^()]{0,500}\)/g;
const CODE_SPAN = /`([^`]{1,300})`/;
const EMPHASIS = /(?<![\w\\*])(\*{1,3}|_{1,3})(?![\s*_])([^*_]{1,300})(?<![\s\\])\1(?![\w*])/g;
const ESCAPED_CHARACTER = /\\([\\`*_[\]()#+.!-])/g;

export function hasMarkdown(line: string): boolean {
  return MARKDOWN_SYNTAX.test(line.trimStart());
}

export function isDecoration(line: string): boolean {
  return DECORATION.test(line);
}

/** Removes the "#" characters or the bullet that a trimmed `line` starts with. */
export function removeLineMarker(line: string): {
  content: string;
  headingLevel: number;
  hasMarker: boolean;
} {
  const headingLevel = HEADING_MARKER.exec(line)?.[1]?.length ?? 0;
  const content =
    headingLevel > 0
      ? line.slice(headingLevel).replace(CLOSING_HEADING_MARKER, '')
      : line.replace(BULLET, '');
  return { content: content.trim(), headingLevel, hasMarker: content !== line };
}

export function removeInlineMarkdown(text: string): string {
  // Splitting puts the content of the code spans, which is literal, at the odd indexes.
  return text
    .replace(LINK, '$1')
    .split(CODE_SPAN)
    .map((part, index) => (index % 2 === 1 ? part : removeEmphasis(part)))
    .join('');
}

function removeEmphasis(text: string): string {
  // The second pass removes bold around italics.
  return text.replace(EMPHASIS, '$2').replace(EMPHASIS, '$2').replace(ESCAPED_CHARACTER, '$1');
}
