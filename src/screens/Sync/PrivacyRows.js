import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';

/** Explains what leaves the device when it syncs through provider. */
export function PrivacyRows({ provider }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={CloudUpload}
        title={t('sync.privacy.uploadedTitle', {
          provider: t(`sync.modes.${provider}.name`),
        })}
        subtitle={t('sync.privacy.uploaded')}
        style={styles.row}
      />
      <ListRow
        icon={Smartphone}
        title={t('sync.privacy.keptTitle')}
        subtitle={t('sync.privacy.kept')}
        style={styles.row}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('sync.privacy.accessTitle')}
        subtitle={t(`sync.privacy.access.${provider}`)}
        style={styles.row}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
