import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ExplanationRow } from '../common/ExplanationRow';
import { RowGroup } from '../common/RowGroup';

/** Explains what leaves the device when it syncs through provider. */
export function PrivacyRows({ provider }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ExplanationRow
        icon={CloudUpload}
        title={t('sync.privacy.uploadedTitle', {
          provider: t(`sync.modes.${provider}.name`),
        })}
        subtitle={t('sync.privacy.uploaded')}
      />
      <ExplanationRow
        icon={Smartphone}
        title={t('sync.privacy.keptTitle')}
        subtitle={t('sync.privacy.kept')}
      />
      <ExplanationRow
        icon={ShieldCheck}
        title={t('sync.privacy.accessTitle')}
        subtitle={t(`sync.privacy.access.${provider}`)}
      />
    </RowGroup>
  );
}
