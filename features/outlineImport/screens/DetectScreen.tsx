import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TaskProgressView } from '@/components/feedback/TaskProgressView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useOpenDraft } from '@/hooks/useEditorStore';
import type { RouteProps } from '@/types/navigation';

import { type DetectionFailure, useDetection } from '../hooks/useDetection';

export function DetectScreen({ navigation }: RouteProps<'Detect'>): ReactElement {
  const { name } = useOpenDraft();
  const { task, failure } = useDetection();
  // Leaving the screen cancels the task.
  const goBack = (): void => navigation.goBack();
  const header = <ScreenHeader title="Find chapters" subtitle={name} onBack={goBack} />;

  if (failure) {
    return (
      <Screen header={header}>
        <EmptyState {...describeFailure(failure)}>
          <Button
            label="Paste a list"
            icon="content-paste"
            onPress={() => navigation.replace('PasteList')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button label="Cancel" variant="outlined" onPress={goBack} />}>
      <EmptyState
        icon="auto-awesome"
        title="Finding chapters"
        message="Capitula is reading the contents page and the headings, on this device."
      >
        <View style={styles.progress}>
          {task.isProgressVisible && <TaskProgressView progress={task.progress} />}
        </View>
      </EmptyState>
    </Screen>
  );
}

function describeFailure(failure: DetectionFailure): ComponentProps<typeof EmptyState> {
  switch (failure.kind) {
    case 'noText':
      return {
        icon: 'document-scanner',
        title: 'This PDF has no text',
        message:
          'Its pages are pictures, as in a scan. Take a screenshot of the contents page and copy its text in your photos app.',
      };
    case 'noEntries':
      return {
        icon: 'search-off',
        title: 'No chapters found',
        message:
          'Capitula found no contents page, and no headings that stand out from the text. You can paste a list instead.',
      };
    case 'error':
      return {
        icon: 'error-outline',
        tone: 'error',
        title: failure.error.summary,
        message: failure.error.advice,
      };
  }
}

const styles = StyleSheet.create({
  // The height is reserved, so that the text does not move when the progress appears.
  progress: { width: '100%', maxWidth: 280, minHeight: 48 },
});
