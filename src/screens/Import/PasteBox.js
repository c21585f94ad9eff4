import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { IMPORT_LIMITS } from '../../domain/importing/importLimits';
import { useCountText } from '../../hooks/useCountText';
import { SPACING } from '../../theme/metrics';
import { RawTextField } from './RawTextField';

/** A native text field lays out all its text on each keystroke, so longer text stays out of it. */
const MAX_EDITABLE_LENGTH = 5000;

function SourceButtons({ isMainAction, onText }) {
  const { t } = useTranslation();
  const { clipboard, files } = useServices();
  const showToast = useToast();
  const showDialog = useDialog();

  /** readText resolves null when the user cancels. */
  async function loadText(source, readText) {
    try {
      const text = await readText();
      if (text?.trim()) {
        onText(text);
      } else if (text !== null) {
        showToast({ message: t(`importing.${source}.empty`) });
      }
    } catch (error) {
      const reason = error.code === 'tooLarge' ? 'tooLarge' : 'failed';
      showDialog({
        title: t(`importing.${source}.failedTitle`),
        message: t(`importing.${source}.${reason}`),
      });
    }
  }

  const pickFile = () =>
    files.pickTextFile({ maxBytes: IMPORT_LIMITS.characterCount });

  return (
    <View style={styles.buttons}>
      <Button
        title={t('importing.clipboard.action')}
        icon={ClipboardPaste}
        variant={isMainAction ? 'primary' : 'tint'}
        onPress={() => loadText('clipboard', () => clipboard.getText())}
        style={styles.button}
      />
      <Button
        title={t('importing.file.action')}
        icon={FolderOpen}
        variant="tint"
        onPress={() => loadText('file', pickFile)}
        style={styles.button}
      />
    </View>
  );
}

export function PasteBox({
  text,
  rowCount,
  isMainAction,
  onEdit,
  onReplace,
  onLayout,
}) {
  const { t } = useTranslation();
  const getCountText = useCountText();

  if (text.length > MAX_EDITABLE_LENGTH) {
    return (
      rowCount > 0 && (
        <RowGroup>
          <ListRow
            icon={FileText}
            title={getCountText('importing.longText.title', rowCount)}
            subtitle={t('importing.longText.hint')}
          />
        </RowGroup>
      )
    );
  }
  return (
    <View onLayout={onLayout} style={styles.box}>
      <RawTextField
        label={t('importing.boxLabel')}
        placeholder={t('importing.boxPlaceholder')}
        value={text}
        onChangeText={onEdit}
      />
      {text === '' && (
        <SourceButtons isMainAction={isMainAction} onText={onReplace} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.gap },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: 130 },
});
