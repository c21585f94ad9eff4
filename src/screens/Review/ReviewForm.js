import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { SheetPage } from '../../components/common/SheetPage';
import { TextField } from '../../components/common/TextField';
import { SuggestionBar } from '../../components/entries/SuggestionBar';
import { validateDraft } from '../../domain/entries/draft';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { useShorthandInput } from '../../hooks/useShorthandInput';
import { translateError } from '../../locales/translateError';
import { draftChanged } from '../../store/drafts/draftsSlice';
import { changeNarrative } from '../../store/drafts/draftThunks';
import { AliasOffer } from './AliasOffer';
import { DateAndBillable } from './DateAndBillable';
import { DraftWarnings } from './DraftWarnings';
import { DurationField } from './DurationField';
import { ProjectField } from './ProjectField';
import { ReviewButtons } from './ReviewButtons';
import { SourceText } from './SourceText';
import { useReviewActions } from './useReviewActions';

export function ReviewForm({
  draft,
  position,
  shouldFocusNarrative,
  onSelectProject,
  onAddProject,
  onOpenPage,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const changeDraft = changes =>
    dispatch(draftChanged({ id: draft.id, ...changes }));
  const { project } = useProjectWithClient(draft.projectId);
  const actions = useReviewActions(draft);
  const errors = validateDraft(draft, project);
  const shorthand = useShorthandInput({
    text: draft.narrative,
    expandedSpans: draft.expandedSpans,
    startsAtEnd: shouldFocusNarrative,
    onChange: field => dispatch(changeNarrative(draft.id, field)),
  });

  // Tags and project names have their own fields here.
  const suggestions =
    draft.narrative === draft.initial.narrative
      ? []
      : shorthand.suggestions.filter(({ type }) => type === 'trigger');
  const title =
    position.count > 1
      ? t('review.queueTitle', {
          number: position.index + 1,
          count: position.count,
        })
      : t(`review.titles.${draft.mode}`);

  return (
    <SheetPage
      title={title}
      action={
        <Button
          title={t(`review.discardTitles.${draft.mode}`)}
          variant="plainDanger"
          size="link"
          onPress={actions.discard}
        />
      }
      footer={
        <>
          {suggestions.length > 0 && (
            <SuggestionBar
              suggestions={suggestions}
              onSelect={shorthand.selectSuggestion}
            />
          )}
          <ReviewButtons draft={draft} project={project} actions={actions} />
        </>
      }
    >
      {draft.sourceText !== '' && <SourceText draft={draft} />}
      <DraftWarnings draft={draft} />
      <ProjectField
        draft={draft}
        onOpenPicker={() => onOpenPage('projects')}
        onSelect={onSelectProject}
        onAddProject={onAddProject}
      />
      <AliasOffer draft={draft} project={project} onChange={changeDraft} />
      <DurationField
        draft={draft}
        error={errors.durationMin}
        onChange={durationMin => changeDraft({ durationMin })}
      />
      <TextField
        label={t('review.narrative')}
        placeholder={t('review.narrativePlaceholder')}
        multiline
        scrollEnabled={false}
        autoFocus={shouldFocusNarrative}
        error={translateError(errors.narrative)}
        action={
          <Button
            title={t('review.templates.title')}
            variant="plain"
            size="small"
            onPress={() => onOpenPage('templates')}
          />
        }
        {...shorthand.inputProps}
      />
      <DateAndBillable draft={draft} onChange={changeDraft} />
    </SheetPage>
  );
}
