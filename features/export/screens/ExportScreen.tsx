import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Dialog } from '@/components/modals/Dialog';
import { ErrorDialog } from '@/components/modals/ErrorDialog';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { SPACING } from '@/constants/theme';
import { countIssues } from '@/core/outline/validateOutline';
import { useEditorStore, useOpenDraft } from '@/hooks/useEditorStore';
import { useLayout } from '@/hooks/useLayout';
import { formatCount } from '@/utils/formatText';

import { DestinationChoice } from '../components/DestinationChoice';
import { ExportNotices } from '../components/ExportNotices';
import { FileNameField } from '../components/FileNameField';
import { FileSummary } from '../components/FileSummary';
import { MoreOptions } from '../components/MoreOptions';
import { OutlineSummary } from '../components/OutlineSummary';
import { useDraftExport } from '../hooks/useDraftExport';
import { useExportSettings } from '../hooks/useExportSettings';

export function ExportScreen(): ReactElement {
  const { isShort, isKeyboardOpen } = useLayout();
  const { name } = useOpenDraft();
  const errorCount = useEditorStore((state) => countIssues(state.issues, 'error'));
  const warningCount = useEditorStore((state) => countIssues(state.issues, 'warning'));
  const { task, isBusy, error, clearError, runExport, leaveScreen } = useDraftExport();
  const { fileName, setFileName, options, changeOptions } = useExportSettings();
  const [isConfirming, setIsConfirming] = useState(false);
  const [fieldY, setFieldY] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFileName = fileName.trim() !== '';
  // In landscape, only the field fits above the keyboard.
  const showsBars = !(isShort && isKeyboardOpen);

  function keepFieldAboveKeyboard(): void {
    if (isKeyboardOpen) scrollViewRef.current?.scrollTo({ y: fieldY });
  }

  function startExport(): void {
    setIsConfirming(false);
    void runExport(fileName, options);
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
          <ScreenHeader title="Export" subtitle={name} onBack={() => void leaveScreen()} />
        )
      }
      footer={
        showsBars && (
          <Button
            label="Export PDF and CSV"
            icon="ios-share"
            disabled={errorCount > 0 || !hasFileName || isBusy}
            onPress={handleExportPress}
          />
        )
      }
    >
      <ScrollView
        ref={scrollViewRef}
        onLayout={keepFieldAboveKeyboard}
        keyboardShouldPersistTaps="handled"
        style={isBusy && styles.inert}
        contentContainerStyle={styles.content}
      >
        <OutlineSummary warningCount={warningCount} />
        <ExportNotices errorCount={errorCount} warningCount={warningCount} />
        <View onLayout={(event) => setFieldY(event.nativeEvent.layout.y)}>
          <FileNameField value={fileName} hasError={!hasFileName} onChangeText={setFileName} />
        </View>
        <Card style={styles.files}>
          <FileSummary
            kind="pdf"
            name="PDF with bookmarks"
            nameLineCount={2}
            description="A new copy. Your original stays as it is."
          />
          <FileSummary
            kind="csv"
            name="CSV index"
            description="Level, title, page and path of each bookmark"
          />
        </Card>
        <DestinationChoice options={options} onChange={changeOptions} />
        <MoreOptions
          options={options}
          onChange={changeOptions}
          onExpanded={() => scrollViewRef.current?.scrollToEnd()}
        />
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
