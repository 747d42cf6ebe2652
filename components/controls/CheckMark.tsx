import type { ReactElement } from 'react';

import { Icon } from '../display/Icon';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'check-box', unchecked: 'check-box-outline-blank' },
  radio: { checked: 'radio-button-checked', unchecked: 'radio-button-unchecked' },
} as const;

/** The values of `aria-checked`. */
type CheckState = boolean | 'mixed';

interface CheckMarkProps {
  role?: keyof typeof ICONS_BY_ROLE;
  isChecked: CheckState;
}

/** The glyph of a checkbox or radio button. Its parent is the control. */
export function CheckMark({ role = 'checkbox', isChecked }: CheckMarkProps): ReactElement {
  const icons = ICONS_BY_ROLE[role];
  if (isChecked === false) return <Icon name={icons.unchecked} color="textSecondary" />;
  return (
    <Icon
      name={isChecked === 'mixed' ? 'indeterminate-check-box' : icons.checked}
      color="primary"
    />
  );
}

/** Returns the state of a checkbox that stands for `totalCount` others. */
export function getCheckState(checkedCount: number, totalCount: number): CheckState {
  if (checkedCount === 0) return false;
  return checkedCount === totalCount ? true : 'mixed';
}
