import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SwipeRow } from '../../components/common/SwipeRow';
import { formatMinutesAsHours } from '../../domain/entries/hours';
import { findOverriddenBuiltIn } from '../../domain/triggerWords/overrides';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/useStyles';

function describeTriggerWord(triggerWord, isOverridden, t) {
  const { word, builtIn, defaultBillable, defaultDurationMin } = triggerWord;
  return [
    defaultDurationMin &&
      t('log.hoursShort', { hours: formatMinutesAsHours(defaultDurationMin) }),
    defaultBillable !== null &&
      t(defaultBillable ? 'common.billable' : 'common.nonBillable'),
    !builtIn && findOverriddenBuiltIn(word) && t('triggerWords.overrides'),
    isOverridden && t('triggerWords.overridden'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TriggerWordRow({
  triggerWord,
  isOverridden,
  isSelected,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const styles = useStyles(createStyles);
  const { id, word, expansion, builtIn } = triggerWord;
  const details = describeTriggerWord(triggerWord, isOverridden, t);
  const duplicateAction = {
    name: 'duplicate',
    title: t('triggerWords.builtIn.duplicate'),
    icon: Copy,
    tone: 'primary',
    onPress: () => onOpen({ sourceId: id }),
  };
  const deleteAction = {
    name: 'delete',
    title: t('common.delete'),
    icon: Trash2,
    tone: 'danger',
    onPress: () => onDelete(triggerWord),
  };

  return (
    <SwipeRow
      itemId={id}
      label={[`;${word}`, expansion, details].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      rightActions={[builtIn ? duplicateAction : deleteAction]}
      onPress={() => onOpen({ triggerWordId: id })}
      style={[
        styles.row,
        isStacked ? styles.stacked : styles.sideBySide,
        isSelected && styles.selected,
      ]}
    >
      <View
        style={[
          styles.keycap,
          !isStacked && styles.narrowKeycap,
          isOverridden && styles.overriddenKeycap,
        ]}
      >
        <AppText
          variant="captionBold"
          color={isOverridden ? 'textSecondary' : 'primary'}
          numberOfLines={1}
          isCentered
        >
          ;{word}
        </AppText>
      </View>
      <View style={!isStacked && styles.texts}>
        <AppText
          color={isOverridden ? 'textSecondary' : 'text'}
          numberOfLines={isStacked ? 4 : 2}
        >
          {expansion}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
      </View>
    </SwipeRow>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { paddingHorizontal: 16, paddingVertical: 11 },
    sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    stacked: { alignItems: 'flex-start', gap: 6 },
    selected: { backgroundColor: colors.primaryTint },
    keycap: {
      minWidth: 64,
      paddingHorizontal: 8,
      paddingVertical: 7,
      borderRadius: 10,
      backgroundColor: colors.primaryTint,
    },
    narrowKeycap: { maxWidth: '40%' },
    overriddenKeycap: { backgroundColor: colors.inset },
    texts: { flex: 1 },
  });
