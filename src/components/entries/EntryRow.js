import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';

import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutesAsHours } from '../../domain/entries/hours';
import { useEntryActions } from '../../hooks/useEntryActions';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { AppText } from '../common/AppText';
import { SwipeRow } from '../common/SwipeRow';
import { ClientAvatar } from '../projects/ClientAvatar';
import { HighlightedText } from './HighlightedText';

function useEntryRowActions(entry) {
  const { t } = useTranslation();
  const actions = useEntryActions();
  const createAction = (name, icon, tone, runAction) => ({
    name,
    title: t(`log.actions.${name}`),
    icon,
    tone,
    onPress: () => runAction(entry),
  });
  return {
    onPress: () => actions.editEntry(entry),
    leftActions: [
      entry.billable
        ? createAction(
            'markNonBillable',
            CircleSlash,
            'neutral',
            actions.toggleBillable,
          )
        : createAction(
            'markBillable',
            CircleDollarSign,
            'primary',
            actions.toggleBillable,
          ),
      createAction('continue', Play, 'success', actions.startTimerFrom),
    ],
    rightActions: [
      createAction('edit', Pencil, 'primary', actions.editEntry),
      createAction('delete', Trash2, 'danger', actions.deleteEntry),
    ],
  };
}

/**
 * A saved entry: tap to edit, swipe for its actions. heading is 'project',
 * 'date' (within one project) or 'projectAndDate'. narrativeLines 0 shows all,
 * and narrativeSpans marks search matches.
 */
export const EntryRow = memo(function EntryRow({
  entry,
  heading = 'project',
  narrativeLines = 1,
  narrativeSpans = [],
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { isStacked } = useLayout();
  const { project, client } = useProjectWithClient(entry.projectId);
  const rowActions = useEntryRowActions(entry);

  const title = heading === 'date' ? formatDay(entry.date) : project?.name;
  const dateLine = heading === 'projectAndDate' ? formatDay(entry.date) : null;
  const narrative = entry.narrative || t('log.noNarrative');
  const hours = formatMinutesAsHours(entry.durationMin);
  const status = t(entry.billable ? 'common.billable' : 'common.nonBillable');
  const label = [
    title,
    dateLine,
    t('log.hoursLabel', { hours }),
    status,
    narrative,
  ]
    .filter(Boolean)
    .join(', ');

  const isCompact = narrativeLines > 0 && !dateLine && !isStacked;

  const narrativeText = (
    <HighlightedText
      text={narrative}
      spans={narrativeSpans}
      variant="caption"
      color={isCompact ? 'textSecondary' : 'text'}
      numberOfLines={isStacked ? narrativeLines * 2 : narrativeLines}
    />
  );
  const statusText = (
    <AppText
      variant="tiny"
      color={entry.billable ? 'primary' : 'textSecondary'}
      style={styles.status}
    >
      {status}
    </AppText>
  );

  return (
    <SwipeRow
      itemId={entry.id}
      label={label}
      style={[styles.row, !isCompact && styles.topAligned]}
      {...rowActions}
    >
      {heading !== 'date' && !isStacked && <ClientAvatar client={client} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText
            variant="bodyBold"
            numberOfLines={isStacked ? 2 : 1}
            style={styles.fill}
          >
            {title}
          </AppText>
          <AppText variant="subheading" isTabular>
            {hours}
          </AppText>
        </View>
        {isCompact ? (
          <View style={styles.line}>
            <View style={styles.fill}>{narrativeText}</View>
            {statusText}
          </View>
        ) : (
          <>
            <View style={styles.detailLine}>
              <AppText
                variant="captionBold"
                color="textSecondary"
                numberOfLines={1}
                style={styles.detail}
              >
                {dateLine ?? client?.name}
              </AppText>
              {statusText}
            </View>
            {narrativeText}
          </>
        )}
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
    marginBottom: 2,
  },
  detail: { flexShrink: 1 },
  fill: { flex: 1 },
  status: { marginTop: 2 },
});
