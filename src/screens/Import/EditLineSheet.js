import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { IMPORT_LIMITS } from '../../domain/importing/importLimits';
import { collapseWhitespace } from '../../domain/text/normalizeText';
import { useFormatter } from '../../hooks/useFormatter';
import { RawTextField } from './RawTextField';
import { translateRowError } from './translateRowError';

/** Returns the edit that a tap on row starts. A missing column is corrected in the header. */
export function createLineEdit(row) {
  const isHeader = row.error?.code === 'missingColumn';
  const line = isHeader ? row.header : row;
  return { row, line, isHeader, text: line.text };
}

function EditLinePage({ edit, onChange, onSave }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { row, line, isHeader, text } = edit;
  const isEditable = line.text.length <= IMPORT_LIMITS.rowLength;
  const columnsHint =
    row.header && !isHeader
      ? t('importing.edit.columns', {
          header: collapseWhitespace(row.header.text),
        })
      : undefined;

  return (
    <SheetPage
      title={t('importing.edit.title', { line: formatCount(line.lineNumber) })}
      footer={
        <>
          {isEditable && (
            <Button
              title={t('importing.edit.save')}
              onPress={() => onSave(text)}
            />
          )}
          {!isHeader && (
            <Button
              title={t('importing.edit.remove')}
              variant="plainDanger"
              size="small"
              onPress={() => onSave('')}
            />
          )}
        </>
      }
    >
      {row.error && (
        <Notice tone="danger" message={translateRowError(row.error)} />
      )}
      {isEditable && (
        <RawTextField
          label={t(
            isHeader ? 'importing.edit.headerLabel' : 'importing.edit.label',
          )}
          hint={columnsHint}
          value={text}
          onChangeText={nextText => onChange({ ...edit, text: nextText })}
        />
      )}
    </SheetPage>
  );
}

/** edit comes from createLineEdit; null closes the sheet. onSave receives the new text. */
export function EditLineSheet({ edit, onChange, onSave }) {
  return (
    <Sheet
      isOpen={edit !== null}
      hasUnsavedChanges={edit?.text !== edit?.line.text}
      onClose={() => onChange(null)}
    >
      {edit && <EditLinePage edit={edit} onChange={onChange} onSave={onSave} />}
    </Sheet>
  );
}
