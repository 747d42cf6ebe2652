import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { countTitleLines } from '@/core/outlineText/countTitleLines';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatText';

interface ListHeaderProps {
  isBusy: boolean;
  onPaste: () => void;
  onChooseFile: () => void;
}

export function ListHeader({ isBusy, onPaste, onChooseFile }: ListHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const isNarrowWindow = useIsNarrow();
  const rowCount = useStore(useStores().listText, (state) => countTitleLines(state.value));
  return (
    <ScreenHeader
      title={isNarrowWindow ? 'Contents' : 'Contents list'}
      subtitle={rowCount === 0 ? 'Type or paste it' : `${formatCount(rowCount, 'bookmark')} so far`}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <HeaderButton
            icon="content-paste"
            label="Paste"
            accessibilityHint="Adds the copied text to the end of the list"
            disabled={isBusy}
            onPress={onPaste}
          />
          <HeaderButton
            icon="folder-open"
            label="Choose file"
            accessibilityHint="Reads a text, Markdown or CSV file"
            disabled={isBusy}
            onPress={onChooseFile}
          />
        </>
      }
    />
  );
}
