import { formatMinutesAsHours } from '../../domain/entries/hours';
import { collapseWhitespace } from '../../domain/text/normalizeText';
import { i18n } from '../../locales/i18n';
import { translateRowError } from './translateRowError';

// Two lines of the widest row; a row's text may run to millions of characters.
const MAX_DETAIL_LENGTH = 240;

function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

const DESCRIBERS = {
  entry: (entry, formatDate) => ({
    title: entry.projectName,
    subtitle: joinParts(formatDate(entry.date), entry.clientName),
    detail: entry.narrative,
    hours: formatMinutesAsHours(entry.durationMin),
    billableText: i18n.t(
      entry.billable ? 'common.billable' : 'common.nonBillable',
    ),
  }),
  project: ({ name, clientName, matterNumber, dueDate }, formatDate) => ({
    title: name,
    subtitle: joinParts(
      i18n.t('importing.types.project'),
      clientName,
      matterNumber,
    ),
    detail: dueDate && i18n.t('importing.due', { date: formatDate(dueDate) }),
  }),
  client: ({ name, code }) => ({
    title: name,
    subtitle: joinParts(
      i18n.t('importing.types.client'),
      code && i18n.t('importing.clientCode', { code }),
    ),
  }),
  word: ({ word, expansion }) => ({
    title: `;${word}`,
    subtitle: i18n.t('importing.types.word'),
    detail: expansion,
  }),
};

/** Returns the texts of a preview row: `{ title, subtitle, detail, hours, billableText, reason }`. */
export function describeRow({ status, record, error, text }, formatDate) {
  const description = error
    ? { detail: text, reason: translateRowError(error) }
    : DESCRIBERS[record.type](record, formatDate);
  if (status === 'duplicate') {
    description.reason = i18n.t(`importing.duplicate.${record.type}`);
  }
  const detail = description.detail?.slice(0, MAX_DETAIL_LENGTH);
  return { ...description, detail: detail && collapseWhitespace(detail) };
}
