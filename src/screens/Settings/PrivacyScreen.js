import BellOff from 'lucide-react-native/icons/bell-off';
import Cloud from 'lucide-react-native/icons/cloud';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ExplanationRow } from '../../components/common/ExplanationRow';
import { MessageCard } from '../../components/common/MessageCard';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { PrivacyRows } from '../../components/sync/PrivacyRows';
import { selectStorageMode } from '../../store/sync/syncSelectors';
import { DeleteDataRow } from './DeleteDataRow';
import { StorageRows } from './StorageRows';

function PointRow({ name, icon }) {
  const { t } = useTranslation();
  return (
    <ExplanationRow
      icon={icon}
      title={t(`settings.privacy.points.${name}.title`)}
      subtitle={t(`settings.privacy.points.${name}.text`)}
    />
  );
}

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const storageMode = useSelector(selectStorageMode);
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <MessageCard
          icon={ShieldCheck}
          tone="success"
          title={t('settings.privacy.heading')}
          message={t('settings.privacy.message')}
        />
        <Section title={t('settings.privacy.onDevice')}>
          <RowGroup>
            <PointRow name="voice" icon={Mic} />
            <PointRow name="records" icon={Smartphone} />
            <PointRow name="notifications" icon={BellOff} />
          </RowGroup>
        </Section>
        <Section title={t('settings.privacy.leaving')}>
          <RowGroup>
            <PointRow name="sync" icon={Cloud} />
            <PointRow name="files" icon={Share} />
          </RowGroup>
        </Section>
        {storageMode !== 'device' && (
          <Section title={t('settings.privacy.syncing')}>
            <PrivacyRows provider={storageMode} />
          </Section>
        )}
        <Section title={t('settings.privacy.controls')}>
          <RowGroup>
            <StorageRows />
            <DeleteDataRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
