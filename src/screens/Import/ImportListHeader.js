import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { SPACING } from '../../theme/metrics';
import { ImportSummary } from './ImportSummary';
import { PasteBox } from './PasteBox';
import { PreviewOverview } from './PreviewOverview';
import { RefusalCard } from './RefusalCard';

/** Everything above the preview's rows. session and filter are the results of their hooks. */
export function ImportListHeader({ session, preview, filter, onBoxLayout }) {
  const { t } = useTranslation();
  const { input, summary, isUndoing } = session;

  function renderResult() {
    if (!preview) {
      return <LoadingState message={t('importing.reading')} />;
    }
    return preview.refusal ? (
      <RefusalCard refusal={preview.refusal} onClear={session.clearText} />
    ) : (
      <PreviewOverview
        preview={preview}
        selectedStatus={filter.selectedStatus}
        onSelectStatus={filter.selectStatus}
        onChangeDateOrder={session.setDateOrder}
      />
    );
  }

  return (
    <View style={styles.header}>
      {summary && (
        <ImportSummary
          summary={summary}
          isUndoing={isUndoing}
          onUndo={session.undoLastImport}
        />
      )}
      <PasteBox
        text={input.text}
        rowCount={preview?.rows.length ?? 0}
        isMainAction={!summary}
        onEdit={session.editText}
        onReplace={session.replaceText}
        onLayout={onBoxLayout}
      />
      {input.text !== '' && renderResult()}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: 8 },
});
