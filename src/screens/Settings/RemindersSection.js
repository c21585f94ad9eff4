import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { selectRemindedProjects } from '../../store/notifications/notificationSelectors';
import { useNotificationPermission } from './useNotificationPermission';
import { useSetting } from './useSetting';

/** Says why reminders will not arrive. With no deadline yet, the system's prompt is still to come. */
function PermissionNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const hasDeadlines = useSelector(selectRemindedProjects).length > 0;
  const isDenied = status === 'denied';
  const needsRequest = status === 'undetermined' && hasDeadlines;
  if (!isDenied && !needsRequest) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      title={t(`settings.reminders.${status}.title`)}
      message={t(`settings.reminders.${status}.message`)}
      actions={[
        {
          title: t(`settings.reminders.${status}.action`),
          onPress: isDenied
            ? () => permissions.openSettings()
            : requestPermission,
        },
      ]}
      style={styles.notice}
    />
  );
}

export function RemindersSection() {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('remindersEnabled');
  return (
    <Section title={t('settings.sections.reminders')}>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          tone="warning"
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.subtitle')}
          isOn={isEnabled}
          onChange={setIsEnabled}
        />
      </RowGroup>
      {isEnabled && <PermissionNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 8 } });
