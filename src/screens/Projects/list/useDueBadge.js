import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  countDaysBetween,
  isCurrentYear,
} from '../../../domain/dates/calendarDate';
import { createGroupClassifier } from '../../../domain/projects/projectGroups';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectToday } from '../../../store/device/deviceSlice';

/** Returns the `{ title, tone, label }` of a project's due date, or null without one. */
export function useDueBadge({ status, dueDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useSelector(selectToday);
  if (!dueDate) {
    return null;
  }

  const groupId = createGroupClassifier(today)({ status, dueDate });
  const label = t('projects.due.label', { date: formatDate(dueDate, 'full') });
  if (groupId === 'overdue') {
    const count = countDaysBetween(dueDate, today);
    const title = t('projects.due.late', { count });
    return { title, tone: 'danger', label: `${label}, ${title}` };
  }
  if (groupId === 'dueSoon') {
    const title =
      dueDate === today ? t('common.today') : formatDate(dueDate, 'medium');
    return { title, tone: 'warning', label };
  }
  const dateStyle = isCurrentYear(dueDate, today) ? 'short' : 'shortWithYear';
  return { title: formatDate(dueDate, dateStyle), tone: 'neutral', label };
}
