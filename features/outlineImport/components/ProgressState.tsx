import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TaskProgressView } from '@/components/feedback/TaskProgressView';
import { SPACING } from '@/constants/theme';
import type { TaskController } from '@/hooks/useTask';

export const SIMILAR_SEARCH_TEXTS = {
  title: 'Finding more',
  message: 'Capitula is searching the PDF for headings that look like this one.',
};

interface ProgressStateProps {
  title: string;
  message: string;
  task: TaskController;
  onCancel: () => void;
  /** A further button, beside Cancel. */
  children?: ReactNode;
}

/** Fills a screen while its task runs. It is no modal, so the screen can navigate at any moment. */
export function ProgressState({
  title,
  message,
  task,
  onCancel,
  children,
}: ProgressStateProps): ReactElement {
  return (
    <EmptyState icon="auto-awesome" title={title} message={message}>
      <View style={styles.progress}>
        {task.isProgressVisible && <TaskProgressView progress={task.progress} />}
      </View>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="outlined" onPress={onCancel} />
        {children}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the text does not move when the progress appears.
  progress: { width: '100%', maxWidth: 280, minHeight: 48 },
  buttons: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.lg },
});
