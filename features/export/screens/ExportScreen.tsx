import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { ErrorDialog } from '@/components/ErrorDialog';
import { ProgressDialog } from '@/components/ProgressDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { countIssues } from '@/core/outline/validateOutline';
import { useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatText';

import { DestinationModeChoice } from '../components/DestinationModeChoice';
import { ExportNotices } from '../components/ExportNotices';
import { FileSummary } from '../components/FileSummary';
import { OutlineSummary } from '../components/OutlineSummary';
import { Section } from '../components/Section';
import { useDestinationMode } from '../hooks/useDestinationMode';
import { useDraftExport } from '../hooks/useDraftExport';

export function ExportScreen({ navigation }: RouteProps<'Export'>): ReactElement {
  const { isShort, isKeyboardOpen } = useLayout();
  const { name } = useOpenDraft();
  const errorCount = useEditorStore((state) => countIssues(state.issues, 'error'));
  const warningCount = useEditorStore((state) => countIssues(state.issues, 'warning'));
  const { task, error, clearError, runExport } = useDraftExport();
  const [destinationMode, setDestinationMode] = useDestinationMode();
  const [fileName, setFileName] = useState(`${name} outlined`);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasFileName = fileName.trim() !== '';
  // In landscape, only the field fits above the keyboard.
  const showsBars = !(isShort && isKeyboardOpen);

  function startExport(): void {
    setIsConfirming(false);
    void runExport(fileName, destinationMode);
  }

  function handleExportPress(): void {
    Keyboard.dismiss();
    if (warningCount > 0) setIsConfirming(true);
    else startExport();
  }

  return (
    <Screen
      header={
        showsBars && (
          <ScreenHeader title="Export" subtitle={name} onBack={() => navigation.goBack()} />
        )
      }
      footer={
        showsBars && (
          <Button
            label="Export PDF and CSV"
            icon="ios-share"
            disabled={errorCount > 0 || !hasFileName || task.isRunning}
            onPress={handleExportPress}
          />
        )
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={task.isRunning && styles.inert}
        contentContainerStyle={styles.content}
      >
        {/* With the keyboard open, the file name field is first, so that it stays visible. */}
        {!isKeyboardOpen && (
          <>
            <OutlineSummary warningCount={warningCount} />
            <ExportNotices errorCount={errorCount} warningCount={warningCount} />
          </>
        )}
        <Section heading="File name">
          <TextField
            label="File name"
            value={fileName}
            hasError={!hasFileName}
            onChangeText={setFileName}
            autoCorrect={false}
            returnKeyType="done"
          />
          {!hasFileName && (
            <AppText role="alert" aria-live="polite" variant="label" color="error">
              Enter a file name.
            </AppText>
          )}
        </Section>
        <Card style={styles.files}>
          <FileSummary
            kind="pdf"
            name="PDF with bookmarks"
            description="A new copy. Your original stays as it is."
          />
          <FileSummary
            kind="csv"
            name="CSV index"
            description="Level, title, page and path of each item"
          />
        </Card>
        <DestinationModeChoice value={destinationMode} onChange={setDestinationMode} />
      </ScrollView>
      <Dialog
        isVisible={isConfirming}
        title={`Export with ${formatCount(warningCount, 'warning')}?`}
        message="The bookmarks will work, but some have a repeated title or are out of page order."
        confirm={{ label: 'Export anyway', onPress: startExport }}
        onClose={() => setIsConfirming(false)}
      />
      <ProgressDialog title="Exporting" task={task} />
      <ErrorDialog error={error} onClose={clearError} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, paddingTop: SPACING.xs, gap: SPACING.md },
  files: { paddingRight: SPACING.sm },
  inert: { pointerEvents: 'none' },
});
