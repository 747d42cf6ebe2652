import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/components/controls/HeaderButton';
import { Banner } from '@/components/feedback/Banner';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/constants/theme';
import { getValidationState } from '@/core/outline/validateOutline';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import type { SaveStatus } from '@/stores/editor/editorState';
import { formatCount } from '@/utils/formatText';

import { useDisplayedIssues } from '../hooks/useDisplayedIssues';

const LABEL_BY_SAVE_STATUS: Record<SaveStatus, string> = {
  saved: 'Saved',
  pending: 'Saving…',
  failed: 'Not saved',
};

export function EditorHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { isSplit } = useLayout();
  const { name, pageCount } = useOpenDraft();
  const { flushChanges } = useEditorActions();
  const saveStatus = useEditorStore((state) => state.saveStatus);
  const issues = useDisplayedIssues();
  const issueCount = issues.length;
  const hasErrors = getValidationState(issues) === 'errors';

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={`${formatCount(pageCount, 'page')} · ${LABEL_BY_SAVE_STATUS[saveStatus]}`}
        onBack={() => navigation.goBack()}
        actions={
          <>
            <HeaderButton
              icon="fact-check"
              label="Validate"
              aria-label={`Validate, ${formatCount(issueCount, 'issue')}`}
              showsLabel={isSplit}
              badge={{ count: issueCount, tone: hasErrors ? 'error' : 'warning' }}
              onPress={() => navigation.navigate('Validation')}
            />
            <HeaderButton
              icon="ios-share"
              label="Export"
              showsLabel={isSplit}
              onPress={() => navigation.navigate('Export')}
            />
          </>
        }
      />
      {saveStatus === 'failed' && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            message="Your latest changes aren’t saved. Free up some storage."
            action={{ label: 'Retry', onPress: flushChanges }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 10, marginBottom: SPACING.sm },
});
