import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';

/** Explains a failed deletion, which comes from useDeletion. */
export function FailureNotice({ deletion, provider }) {
  const { t } = useTranslation();
  if (deletion.status === 'eraseFailed') {
    return (
      <Notice
        tone="danger"
        title={t('settings.deletion.eraseFailed.title')}
        message={t('settings.deletion.eraseFailed.message')}
      />
    );
  }
  if (deletion.status === 'cloudFailed') {
    const messageKeys = [deletion.errorCode, 'failed'].map(
      code => `settings.deletion.cloud.errors.${code}`,
    );
    return (
      <Notice
        tone="danger"
        title={t('settings.deletion.cloud.failedTitle', { provider })}
        message={t(messageKeys, { provider })}
      />
    );
  }
  return null;
}
