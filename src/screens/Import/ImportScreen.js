import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/CardRow';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createLineEdit, EditLineSheet } from './EditLineSheet';
import { FormatExamples } from './FormatExamples';
import { ImportFooter } from './ImportFooter';
import { ImportListHeader } from './ImportListHeader';
import { PreviewRow } from './PreviewRow';
import { useImportPreview } from './useImportPreview';
import { useImportSession } from './useImportSession';
import { useListScroll } from './useListScroll';
import { useRowFilter } from './useRowFilter';

const getRowKey = row => String(row.lineNumber);

export function ImportScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useImportSession();
  const { input, summary } = session;
  const { preview, isPending } = useImportPreview(input);
  const filter = useRowFilter(preview, input.revision);
  const [lineEdit, setLineEdit] = useState(null);
  const { listRef, handleBoxLayout } = useListScroll({
    revision: input.revision,
    isEditingLine: lineEdit !== null,
  });
  const hasText = input.text !== '';
  const rowCount = filter.rows.length;
  const rowCounts = preview && !preview.refusal ? preview.rowCounts : null;
  const hasOnlyDuplicates =
    !isPending &&
    rowCounts?.duplicate > 0 &&
    rowCounts.duplicate === preview.rows.length;
  const isComplete = hasText ? hasOnlyDuplicates : Boolean(summary);
  useLeaveGuard(hasText && !isComplete, {
    title: t('importing.leave.title'),
    message: t(
      summary ? 'importing.leave.afterImport' : 'importing.leave.beforeImport',
    ),
  });

  const openLineEdit = useCallback(
    row => {
      // The line numbers of a pending preview belong to the previous text.
      if (!isPending) {
        Keyboard.dismiss();
        setLineEdit(createLineEdit(row));
      }
    },
    [isPending],
  );

  function saveLineEdit(lineText) {
    session.editLine(lineEdit.line, lineText);
    setLineEdit(null);
  }

  const renderRow = useCallback(
    ({ item, index }) => (
      <CardRow isFirst={index === 0} isLast={index === rowCount - 1}>
        <PreviewRow row={item} onPress={openLineEdit} />
      </CardRow>
    ),
    [rowCount, openLineEdit],
  );

  const hasOnlyErrors = rowCounts?.valid === 0 && rowCounts.duplicate === 0;
  const showsExamples = hasText ? hasOnlyErrors : !summary;

  return (
    <Screen
      title={t('importing.title')}
      onBack={navigation.goBack}
      actions={
        hasText && (
          <Button
            title={t('common.clear')}
            variant="tint"
            size="small"
            onPress={session.clearText}
          />
        )
      }
      footer={
        (isComplete || rowCounts) && (
          <ImportFooter
            session={session}
            rowCounts={rowCounts}
            isPending={isPending}
            isComplete={isComplete}
            onLeave={navigation.goBack}
          />
        )
      }
    >
      <VirtualList
        ref={listRef}
        data={filter.rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <ImportListHeader
            session={session}
            preview={preview}
            filter={filter}
            onBoxLayout={handleBoxLayout}
          />
        }
        ListFooterComponent={showsExamples ? <FormatExamples /> : null}
        ListFooterComponentStyle={styles.examples}
      />
      <EditLineSheet
        edit={lineEdit}
        onChange={setLineEdit}
        onSave={saveLineEdit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  examples: { paddingTop: 8 },
});
