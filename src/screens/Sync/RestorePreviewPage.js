import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/RowGroup';
import { SheetPage } from '../../components/common/SheetPage';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { useCountText } from '../../hooks/useCountText';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { restoreBackup } from '../../store/backup/backupThunks';
import { listChangeKinds, RestoreChanges } from './RestoreChanges';

/** The sheet page that shows what restoring backup would change, and restores it. */
export function RestorePreviewPage({ backup, preview, onRestored }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatInstant = useFormatInstant();
  const getCountText = useCountText();
  const hasMergeChanges = Object.values(preview.counts).some(
    counts => listChangeKinds(counts, { includesDeleted: false }).length > 0,
  );
  // When deletions are the only difference, they are the reason for restoring.
  const [includesDeleted, setIncludesDeleted] = useState(
    preview.deletedSinceCount > 0 && !hasMergeChanges,
  );
  const [includesSettings, setIncludesSettings] = useState(
    preview.isDeviceEmpty,
  );
  const [isRestoring, runRestore] = useBlockingTask();

  const hasEffect = hasMergeChanges || includesDeleted || includesSettings;

  async function handleRestore() {
    await runRestore(() =>
      dispatch(restoreBackup(backup, { includesDeleted, includesSettings })),
    );
    onRestored();
  }

  return (
    <SheetPage
      title={t('sync.backup.preview.title')}
      footer={
        <Button
          title={t(
            hasEffect
              ? 'sync.backup.preview.confirm'
              : 'sync.backup.preview.nothingToRestore',
          )}
          isDisabled={!hasEffect}
          isBusy={isRestoring}
          onPress={handleRestore}
        />
      }
    >
      <AppText color="textSecondary">
        {t('sync.backup.preview.createdAt', {
          when: formatInstant(backup.createdAt),
        })}
      </AppText>
      <RowGroup>
        {preview.deletedSinceCount > 0 && (
          <SwitchRow
            title={getCountText(
              'sync.backup.preview.includeDeleted',
              preview.deletedSinceCount,
            )}
            subtitle={t('sync.backup.preview.includeDeletedHint')}
            isOn={includesDeleted}
            onChange={setIncludesDeleted}
          />
        )}
        <SwitchRow
          title={t('sync.backup.preview.includeSettings')}
          subtitle={t('sync.backup.preview.includeSettingsHint')}
          isOn={includesSettings}
          onChange={setIncludesSettings}
        />
      </RowGroup>
      <RestoreChanges
        countsByCollection={preview.counts}
        includesDeleted={includesDeleted}
      />
    </SheetPage>
  );
}
