import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useDialog } from '../../context/DialogContext';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import { pickBackup } from '../../store/backup/backupThunks';
import { SPACING } from '../../theme/metrics';

/** onPicked receives `{ backup, preview }` of a valid file. */
export function RestoreBackupCard({ onPicked }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [isPicking, setIsPicking] = useState(false);

  async function handlePick() {
    setIsPicking(true);
    const result = await dispatch(pickBackup());
    setIsPicking(false);
    if (result?.errorCode) {
      const textKey = `sync.backup.errors.${result.errorCode}`;
      showDialog({
        title: t(`${textKey}.title`),
        message: t(`${textKey}.message`, {
          maxMegabytes: MAX_BACKUP_MEGABYTES,
        }),
      });
    } else if (result) {
      onPicked(result);
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={ArchiveRestore}
        title={t('sync.backup.pickTitle')}
        subtitle={t('sync.backup.pickMessage')}
        style={styles.row}
      />
      <Button
        title={t('sync.backup.pick')}
        icon={FolderOpen}
        variant="tint"
        isBusy={isPicking}
        onPress={handlePick}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.screen, padding: 24 },
  row: { alignItems: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
});
