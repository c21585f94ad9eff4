import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useCountText } from '../../hooks/useCountText';
import { useLayout } from '../../hooks/useLayout';

const COLLECTION_ICONS = {
  entries: Clock,
  projects: Briefcase,
  clients: Users,
  triggerWords: Zap,
  calculations: CalendarClock,
};

const CHANGE_TONES = {
  added: 'success',
  deletedSince: 'success',
  updated: 'primary',
  removed: 'danger',
};

/** Returns the keys of one collection's counts that a restore acts on. */
export function listChangeKinds(counts, { includesDeleted }) {
  return Object.keys(CHANGE_TONES).filter(
    kind => counts[kind] > 0 && (kind !== 'deletedSince' || includesDeleted),
  );
}

function CollectionRow({ collectionName, counts, includesDeleted }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const { isStacked } = useLayout();
  const changes = listChangeKinds(counts, { includesDeleted }).map(kind => ({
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
              <Badge key={change.title} {...change} />
            ))}
          </View>
        )
      }
    />
  );
}

/** What a restore changes in each collection. */
export function RestoreChanges({ countsByCollection, includesDeleted }) {
  return (
    <RowGroup>
      {Object.keys(COLLECTION_ICONS).map(collectionName => (
        <CollectionRow
          key={collectionName}
          collectionName={collectionName}
          counts={countsByCollection[collectionName]}
          includesDeleted={includesDeleted}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
});
