import type { GroupDescription } from '@/core/detection/groupTypes';

const SIZE_WORDS = { large: 'Large', medium: 'Medium', small: 'Small' };

/** Returns the group's name on screen, such as "Rule …" or "Small bold headings". */
export function describeGroup(description: GroupDescription): string {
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
