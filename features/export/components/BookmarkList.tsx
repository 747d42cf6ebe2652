import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/display/AppText';
import { TaskProgressView } from '@/components/feedback/TaskProgressView';
import { SPACING } from '@/constants/theme';
import type { OutlineEntry } from '@/core/outline/types';
import { useServices } from '@/hooks/useServices';
import { useTask } from '@/hooks/useTask';
import { readExportedOutline } from '@/services/exports/readExportedOutline';

import { BookmarkRow } from './BookmarkRow';

const EMPTY_MESSAGE = 'This PDF has no bookmarks.';
const FAILURE_MESSAGE = 'The bookmarks can’t be read. Export the document again to get a new copy.';

type ListState = { status: 'reading' | 'failed' } | { status: 'done'; value: OutlineEntry[] };

interface BookmarkListProps {
  /** The storage path of an exported PDF. */
  path: string;
  onJump: (pageNumber: number) => void;
}

export function BookmarkList({ path, onJump }: BookmarkListProps): ReactElement {
  const { storage } = useServices();
  const task = useTask();
  const [state, setState] = useState<ListState>({ status: 'reading' });
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const readBookmarks = useEffectEvent(() =>
    task.runTask((options) => readExportedOutline(storage, path, options)),
  );
  useEffect(() => {
    void readBookmarks().then((outcome) => {
      if (outcome.status !== 'cancelled') setState(outcome);
    });
  }, []);

  if (state.status === 'reading') {
    return (
      <View style={styles.message}>
        {task.isProgressVisible && <TaskProgressView progress={task.progress} />}
      </View>
    );
  }
  if (state.status !== 'done' || state.value.length === 0) {
    return (
      <AppText color="textSecondary" style={styles.message}>
        {state.status === 'done' ? EMPTY_MESSAGE : FAILURE_MESSAGE}
      </AppText>
    );
  }
  return (
    <FlashList
      data={state.value}
      extraData={selectedIndex}
      renderItem={({ item, index }) => (
        <BookmarkRow
          entry={item}
          isSelected={index === selectedIndex}
          onJump={(pageNumber) => {
            setSelectedIndex(index);
            onJump(pageNumber);
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg },
});
