import type { GroupDescription } from '@/core/detection/groupTypes';

const SIZE_WORDS = { large: 'Large', medium: 'Medium', small: 'Small' };

/** Returns each group's name on screen. A repeated name gets a number: "Large headings, style 2". */
export function getGroupNames(descriptions: readonly GroupDescription[]): string[] {
  return descriptions.map(describeGroup).map((name, index, names) => {
    const earlierCount = names.slice(0, index).filter((other) => other === name).length;
    return earlierCount === 0 ? name : `${name}, style ${earlierCount + 1}`;
  });
}

function describeGroup(description: GroupDescription): string {
  switch (description.kind) {
    case 'contents':
      return 'Printed contents';
    case 'pageTitles':
      return 'Slide titles';
    case 'dividerSlides':
      return 'Section slides';
    case 'bookMatter':
      return 'Opening and closing sections';
    case 'runningHeaders':
      return 'Page headers';
    case 'series':
      return description.pattern.includes('…')
        ? description.pattern
        : `Numbered like ${description.pattern}`;
    case 'style':
      return [
        SIZE_WORDS[description.size],
        description.isCentered && 'centred',
        description.isBold && 'bold',
        description.isItalic && 'italic',
        description.isUpperCase ? 'capitals' : 'headings',
      ]
        .filter(Boolean)
        .join(' ');
  }
}
