import { validateDeadlineTitle } from '../records/validation';
import { collapseWhitespace } from '../text/normalizeText';

/** deadline is undefined for a new deadline. time is `HH:mm` or null. */
export function getDeadlineFormValues(deadline) {
  const [date = null, time = null] = deadline?.dueAt.split('T') ?? [];
  return { title: deadline?.title ?? '', date, time };
}

export function validateDeadlineForm({ title, date }) {
  return {
    ...validateDeadlineTitle(title),
    ...(date ? {} : { date: { code: 'required' } }),
  };
}

export function getDeadlineFields({ title, date, time }) {
  return {
    title: collapseWhitespace(title),
    dueAt: time ? `${date}T${time}` : date,
  };
}
