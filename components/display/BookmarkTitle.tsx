import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import { FONT_FAMILY, ITALIC_FONT_STYLE } from '@/constants/theme';
import type { Bookmark, BookmarkStyle } from '@/core/outline/bookmark';
import type { TextRange } from '@/core/outline/searchTitles';
import { useTheme } from '@/hooks/useTheme';
import { formatTitle } from '@/utils/formatText';
import { getLegibleColor } from '@/utils/getLegibleColor';

import { AppText } from './AppText';

/** A later highlight could be past the last line, so the start of its title is omitted. */
const MAX_HIGHLIGHT_OFFSET = 36;
const LEADING_CONTEXT_LENGTH = 20;

interface BookmarkTitleProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  bookmark: Pick<Bookmark, 'title' | 'style'>;
  /** Disjoint ranges of the title, in order. */
  highlights?: readonly TextRange[];
}

/** A title in its own style. `variant` and `color` apply where the style sets nothing. */
export function BookmarkTitle({
  bookmark,
  highlights = [],
  style,
  ...textProps
}: BookmarkTitleProps): ReactElement {
  const theme = useTheme();
  const title = formatTitle(bookmark.title);
  const isUntitled = title !== bookmark.title;
  const bookmarkStyle = isUntitled ? { isItalic: true } : (bookmark.style ?? {});
  const highlightStyle = { color: theme.colors.primary, backgroundColor: theme.colors.primaryTint };
  return (
    <AppText
      {...textProps}
      style={[
        getFontStyle(bookmarkStyle),
        bookmarkStyle.color && { color: getLegibleColor(bookmarkStyle.color, theme) },
        style,
      ]}
    >
      {isUntitled ? title : renderHighlights(title, highlights, highlightStyle)}
    </AppText>
  );
}

function getFontStyle({ isBold, isItalic }: BookmarkStyle): TextStyle | undefined {
  if (!isItalic) return isBold ? { fontFamily: FONT_FAMILY.extraBold } : undefined;
  const fontFamily = isBold ? FONT_FAMILY.extraBoldItalic : FONT_FAMILY.mediumItalic;
  return { fontFamily, fontStyle: ITALIC_FONT_STYLE };
}

function renderHighlights(
  title: string,
  ranges: readonly TextRange[],
  style: TextStyle,
): ReactNode {
  if (ranges[0] === undefined) return title;
  let offset = findDisplayStart(title, ranges[0].start);
  const parts: ReactNode[] = offset > 0 ? ['…'] : [];
  ranges.forEach(({ start, end }, index) => {
    parts.push(
      title.slice(offset, start),
      <Text key={index} testID="highlight" style={style}>
        {title.slice(start, end)}
      </Text>,
    );
    offset = end;
  });
  return [...parts, title.slice(offset)];
}

function findDisplayStart(title: string, highlightStart: number): number {
  if (highlightStart <= MAX_HIGHLIGHT_OFFSET) return 0;
  const spaceOffset = title.indexOf(' ', highlightStart - LEADING_CONTEXT_LENGTH);
  return spaceOffset === -1 ? highlightStart : Math.min(spaceOffset, highlightStart);
}
