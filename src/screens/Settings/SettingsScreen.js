import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DeleteDataRow } from './DeleteDataRow';
import { RemindersSection } from './RemindersSection';
import { StorageRows } from './StorageRows';
import { TimeSection } from './TimeSection';
import { useSetting } from './useSetting';
import { VoiceSection } from './VoiceSection';

const THEME_MODES = ['system', 'light', 'dark'];

function ThemeSection() {
  const { t } = useTranslation();
  const [themeMode, setThemeMode] = useSetting('themeMode');
  return (
    <Section title={t('settings.sections.theme')}>
      <SegmentedControl
        label={t('settings.theme.label')}
        options={THEME_MODES.map(mode => ({
          value: mode,
          label: t(`settings.theme.${mode}`),
        }))}
        value={themeMode}
        onChange={setThemeMode}
      />
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <ScrollContent>
        <TimeSection />
        <VoiceSection />
        <Section title={t('settings.sections.data')}>
          <RowGroup>
            <StorageRows />
            <ListRow
              icon={ClipboardPaste}
              title={t('settings.import.title')}
              subtitle={t('settings.import.subtitle')}
              onPress={() => navigation.navigate('Import')}
            />
          </RowGroup>
        </Section>
        <RemindersSection />
        <ThemeSection />
        <Section title={t('settings.sections.about')}>
          <RowGroup>
            <ListRow
              icon={ShieldCheck}
              tone="neutral"
              title={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={ScrollText}
              tone="neutral"
              title={t('settings.licenses.title')}
              onPress={() => navigation.navigate('Licenses')}
            />
            <ListRow
              icon={Info}
              tone="neutral"
              title={t('settings.version')}
              value={version}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <DeleteDataRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
