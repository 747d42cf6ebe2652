import type { ReactElement } from 'react';

import { Icon } from '../display/Icon';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

interface CheckMarkProps {
  role?: keyof typeof ICONS_BY_ROLE;
  isChecked: boolean;
}

/** The glyph of a checkbox or radio button. Its parent is the control. */
export function CheckMark({ role = 'checkbox', isChecked }: CheckMarkProps): ReactElement {
  const icons = ICONS_BY_ROLE[role];
  return isChecked ? (
    <Icon name={icons.checked} color="primary" />
  ) : (
    <Icon name={icons.unchecked} color="textSecondary" />
  );
}
