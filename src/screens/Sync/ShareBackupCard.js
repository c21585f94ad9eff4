import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { MessageCard } from '../../components/common/MessageCard';
import { Notice } from '../../components/common/Notice';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { shareBackup } from '../../store/backup/backupThunks';

export function ShareBackupCard({ isMainAction }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSharing, runShare] = useBlockingTask();
  const [hasFailed, setHasFailed] = useState(false);

  async function handleShare() {
    setHasFailed(false);
    try {
      await runShare(() => dispatch(shareBackup()));
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <MessageCard
      isCompact={!isMainAction}
      icon={Archive}
      title={t('sync.backup.shareTitle')}
      message={t('sync.backup.shareMessage')}
    >
      {hasFailed && (
        <Notice
          tone="danger"
          title={t('sync.backup.shareFailedTitle')}
          message={t('sync.backup.shareFailedMessage')}
        />
      )}
      <Button
        title={t('sync.backup.share')}
        icon={Share}
        variant={isMainAction ? 'primary' : 'tint'}
        isBusy={isSharing}
        onPress={handleShare}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('sync.backup.shareFootnote')}
      </AppText>
    </MessageCard>
  );
}
