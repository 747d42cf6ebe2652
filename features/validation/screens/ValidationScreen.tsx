import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/constants/theme';
import { countIssues } from '@/core/outline/validateOutline';
import { useEditorActions, useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import type { RouteProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatText';

import { ValidationListRow } from '../components/ValidationListRow';
import { listValidationRows } from '../listValidationRows';

export function ValidationScreen({ navigation }: RouteProps<'Validation'>): ReactElement {
  const { id: draftId, name, pageCount } = useOpenDraft();
  const { fixIssues, revealItem } = useEditorActions();
  const outline = useEditorStore((state) => state.outline);
  const issues = useEditorStore((state) => state.issues);
  const errorCount = countIssues(issues, 'error');
  const warningCount = countIssues(issues, 'warning');
  const counts = `${formatCount(errorCount, 'error')} · ${formatCount(warningCount, 'warning')}`;

  function handleOpenItem(itemId: string): void {
    revealItem(itemId);
    // Export can be between this screen and the Editor.
    navigation.popTo('Editor', { draftId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Validation"
          subtitle={issues.length > 0 ? counts : name}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {issues.length === 0 ? (
        <EmptyState
          icon="check-circle"
          tone="success"
          title="No issues found"
          message="Your outline is ready to export."
        >
          <Button
            label="Continue to Export"
            icon="ios-share"
            onPress={() => navigation.popTo('Export')}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={listValidationRows(outline, issues, pageCount)}
          renderItem={({ item }) => (
            <ValidationListRow row={item} onOpenItem={handleOpenItem} onFix={fixIssues} />
          )}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListFooterComponent={
            <AppText variant="label" color="textSecondary" align="center">
              {describeNextStep(errorCount)}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

function describeNextStep(errorCount: number): string {
  if (errorCount === 0) return 'Warnings won’t stop you from exporting.';
  return `Fix the ${errorCount === 1 ? 'error' : 'errors'} to export. Warnings won’t stop you.`;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
