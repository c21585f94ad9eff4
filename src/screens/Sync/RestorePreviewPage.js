import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SheetPage } from '../../components/common/SheetPage';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useBlockingTask } from '../../hooks/useBlockingTask';
import { useCountText } from '../../hooks/useCountText';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLayout } from '../../hooks/useLayout';
import { restoreBackup } from '../../store/backup/backupThunks';

const COLLECTION_ICONS = {
  entries: Clock,
  projects: Briefcase,
  clients: Users,
  triggerWords: Zap,
  calculations: CalendarClock,
};

const CHANGE_TONES = {
  added: 'success',
  updated: 'primary',
  removed: 'danger',
};

function listChangeKinds(counts) {
  return Object.keys(CHANGE_TONES).filter(kind => counts[kind] > 0);
}

function CollectionRow({ collectionName, counts }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const { isStacked } = useLayout();
  const changes = listChangeKinds(counts).map(kind => ({
    tone: CHANGE_TONES[kind],
    title: getCountText(`sync.backup.preview.${kind}`, counts[kind]),
  }));
  const changeText =
    changes.map(change => change.title).join(', ') ||
    t('sync.backup.preview.unchanged');
  const hasBadges = changes.length > 0 && !isStacked;
  return (
    <ListRow
      icon={COLLECTION_ICONS[collectionName]}
      tone={changes.length > 0 ? 'primary' : 'neutral'}
      title={t(`sync.backup.preview.collections.${collectionName}`)}
      subtitle={getCountText('sync.backup.preview.total', counts.total)}
      value={hasBadges ? null : changeText}
      trailing={
        hasBadges && (
          <View style={styles.badges}>
            {changes.map(change => (
              <Badge key={change.tone} {...change} />
            ))}
          </View>
        )
      }
    />
  );
}

/** The sheet page that shows what restoring backup would change, and restores it. */
export function RestorePreviewPage({ backup, preview, onRestored }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatInstant = useFormatInstant();
  const getCountText = useCountText();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const [includesSettings, setIncludesSettings] = useState(
    preview.isDeviceEmpty,
  );
  const [isRestoring, runRestore] = useBlockingTask();

  const hasEffect =
    includesDeleted ||
    includesSettings ||
    Object.values(preview.counts).flatMap(listChangeKinds).length > 0;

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
        {Object.keys(COLLECTION_ICONS).map(collectionName => (
          <CollectionRow
            key={collectionName}
            collectionName={collectionName}
            counts={preview.counts[collectionName]}
          />
        ))}
      </RowGroup>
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
    </SheetPage>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
});
