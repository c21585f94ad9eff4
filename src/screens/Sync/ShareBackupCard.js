import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { shareBackup } from '../../store/backup/backupThunks';

export function ShareBackupCard() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSharing, setIsSharing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleShare() {
    setIsSharing(true);
    setHasFailed(false);
    try {
      await dispatch(shareBackup());
    } catch {
      setHasFailed(true);
    }
    setIsSharing(false);
  }

  return (
    <Card>
      <EmptyState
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
          isBusy={isSharing}
          onPress={handleShare}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('sync.backup.shareFootnote')}
        </AppText>
      </EmptyState>
    </Card>
  );
}
