import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { includesDate } from '../../domain/reports/dateRanges';
import { listActiveCriteria } from '../../domain/reports/reportFilter';
import { selectToday } from '../../store/device/deviceSlice';
import { selectRecordedRange } from '../../store/reports/reportSelectors';
import { reviewNewEntry } from '../../store/review/openReview';

const ICONS = {
  noEntries: ChartColumn,
  period: CalendarDays,
  filter: ListFilter,
};

function getReason(filter, hasEntries) {
  if (listActiveCriteria(filter).length > 0) {
    return 'filter';
  }
  return hasEntries ? 'period' : 'noEntries';
}

/** Says why filter matches nothing, and offers the next step. */
export function ReportEmptyState({ filter, onClearCriteria }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const reason = getReason(filter, useSelector(selectRecordedRange) !== null);
  const date = includesDate(filter, today) ? today : filter.startDate;

  return (
    <Card>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`reports.empty.${reason}.title`)}
        message={t(`reports.empty.${reason}.message`)}
      >
        {reason === 'filter' ? (
          <Button title={t('reports.filter.clear')} onPress={onClearCriteria} />
        ) : (
          <Button
            icon={Plus}
            title={t('reports.empty.addEntry')}
            onPress={() => dispatch(reviewNewEntry({ date }))}
          />
        )}
        {reason === 'noEntries' && (
          <Button
            variant="tint"
            icon={ClipboardPaste}
            title={t('reports.empty.import')}
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
