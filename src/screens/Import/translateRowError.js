import { i18n } from '../../locales/i18n';
import { translateError } from '../../locales/translateError';

const MAX_QUOTED_LENGTH = 60;

function shortenText(text = '') {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

/** Returns the text of a preview row's error. */
export function translateRowError(error) {
  if (error.code === 'invalidField') {
    return i18n.t('importing.errors.invalidField', {
      field: i18n.t(`importing.fields.${error.type}.${error.field}`),
      reason: translateError(error.reason),
    });
  }
  if (error.code === 'missingColumn') {
    return i18n.t(`importing.errors.missingColumn.${error.column}`);
  }
  const [client, otherClient] = error.clientNames ?? [];
  return i18n.t(`importing.errors.${error.code}`, {
    text: shortenText(error.text ?? error.name),
    client,
    otherClient,
  });
}
