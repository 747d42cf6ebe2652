import { Fragment, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { SpringPressable } from '../controls/SpringPressable';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { RowText } from '../display/RowText';
import { Sheet } from './Sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  description?: string;
  /** A heading above each run of actions that share it. */
  group?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Called after the sheet has closed, so it may open a share sheet or a picker. */
  onPress: () => void;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

export function MenuSheet({ isVisible, title, actions, onClose }: MenuSheetProps): ReactElement {
  const chosenActionRef = useRef<MenuAction | null>(null);

  function handleChoose(action: MenuAction): void {
    chosenActionRef.current = action;
    onClose();
  }

  function handleClosed(): void {
    const chosenAction = chosenActionRef.current;
    chosenActionRef.current = null;
    chosenAction?.onPress();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onClosed={handleClosed}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {action.group !== undefined && action.group !== actions[index - 1]?.group && (
              <AppText
                role="heading"
                variant="captionStrong"
                color="textSecondary"
                style={index > 0 && styles.laterGroup}
              >
                {action.group}
              </AppText>
            )}
            <SpringPressable
              isRow
              aria-label={action.label}
              accessibilityHint={action.description}
              disabled={action.disabled}
              onPress={() => handleChoose(action)}
              style={styles.row}
            >
              <Icon name={action.icon} color={action.isDestructive ? 'error' : 'primary'} />
              <RowText
                label={action.label}
                description={action.description}
                variant="bodyLarge"
                color={action.isDestructive ? 'error' : 'text'}
              />
            </SpringPressable>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  laterGroup: { marginTop: SPACING.md },
});
