import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { listOpenWarnings } from '../../domain/entries/draft';
import {
  exceedsOneDay,
  formatHours,
  sumEntries,
  toHundredths,
} from '../../domain/entries/hours';
import { selectToday } from '../../store/device/deviceSlice';
import { selectEntriesOnDate } from '../../store/entries/entrySelectors';

/** Returns the total that the draft's day would have after Save. */
function selectDayTotalWithDraft(state, draft) {
  const otherEntries = selectEntriesOnDate(state, draft.date).filter(
    entry => entry.id !== draft.entryId,
  );
  return sumEntries(otherEntries).total + toHundredths(draft.durationMin ?? 0);
}

export function DraftWarnings({ draft }) {
  const { t } = useTranslation();
  const dayTotal = useSelector(state => selectDayTotalWithDraft(state, draft));
  const today = useSelector(selectToday);
  const fitsInOneEntry = !exceedsOneDay(toHundredths(draft.durationMin ?? 0));
  const messages = [
    draft.mode === 'stopTimer' && t('review.warnings.longTimer'),
    ...listOpenWarnings(draft).map(warning =>
      t(`review.warnings.${warning.code}`, warning),
    ),
    draft.date > today && t('review.warnings.futureDate'),
    exceedsOneDay(dayTotal) &&
      fitsInOneEntry &&
      t('review.warnings.dayTooLong', { hours: formatHours(dayTotal) }),
  ].filter(Boolean);

  return messages.length > 0 && <Notice message={messages.join('\n')} />;
}
