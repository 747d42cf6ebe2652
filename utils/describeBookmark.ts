import { getPageNumber, type Bookmark, type LinkTarget } from '@/core/outline/bookmark';
import { normalizeTitle } from '@/core/outline/normalizeTitle';

import { formatPageReference } from './formatText';

const NAME_BY_LINK_KIND: Record<LinkTarget['linkKind'], string> = {
  web: 'Web link',
  file: 'Link to a file',
  command: 'Reader command',
};

/** Returns "Web link: https://example.org". The address is cut to one line, like a title. */
export function describeLink({ linkKind, address }: LinkTarget): string {
  const name = NAME_BY_LINK_KIND[linkKind];
  return address === '' ? name : `${name}: ${normalizeTitle(address)}`;
}

/** Returns "page 12", "no page" or the link's description, for use after a title and a comma. */
export function describeTarget({ target }: Bookmark): string {
  return target.kind === 'link'
    ? describeLink(target)
    : formatPageReference(getPageNumber({ target }));
}
