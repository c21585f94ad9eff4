import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Touchable } from '../../components/common/Touchable';
import { formatMinutesAsHours } from '../../domain/entries/hours';
import { useFormatter } from '../../hooks/useFormatter';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { reviewWaitingDrafts } from '../../store/review/openReview';
import { selectWaitingDrafts } from '../../store/review/reviewSlice';

function DraftRow({ draft }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDay } = useFormatter();
  const { project } = useProjectWithClient(draft.projectId);
  return (
    <Touchable
      accessibilityHint={t('log.reviewHint')}
      onPress={() => dispatch(reviewWaitingDrafts(draft.id))}
      style={styles.row}
    >
      <IconTile icon={FilePenLine} tone="warning" />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {project?.name ?? t('log.noProject')}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {`${formatDay(draft.date)} · ${draft.narrative || t('log.noNarrative')}`}
        </AppText>
      </View>
      {draft.durationMin > 0 && (
        <AppText variant="subheading" color="textSecondary" isTabular>
          {formatMinutesAsHours(draft.durationMin)}
        </AppText>
      )}
    </Touchable>
  );
}

/** The drafts that the user left unsaved, whatever their date. */
export function DraftList() {
  const { t } = useTranslation();
  const drafts = useSelector(selectWaitingDrafts, shallowEqual);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('log.needsReview', { count: drafts.length })}
      dotColor="warning"
    >
      <RowGroup>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
