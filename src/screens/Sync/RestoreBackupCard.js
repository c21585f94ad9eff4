import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { MessageCard } from '../../components/common/MessageCard';
import { useDialog } from '../../context/DialogContext';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { pickBackup } from '../../store/backup/backupThunks';

/** onPicked receives `{ backup, preview }` of a valid file. */
export function RestoreBackupCard({ isMainAction, onPicked }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [isPicking, runPick] = useBlockingTask();

  async function handlePick() {
    const result = await runPick(() => dispatch(pickBackup()));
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
    <MessageCard
      isCompact={!isMainAction}
      icon={ArchiveRestore}
      title={t('sync.backup.pickTitle')}
      message={t('sync.backup.pickMessage')}
    >
      <Button
        title={t('sync.backup.pick')}
        icon={FolderOpen}
        variant={isMainAction ? 'primary' : 'tint'}
        isBusy={isPicking}
        onPress={handlePick}
      />
    </MessageCard>
  );
}
