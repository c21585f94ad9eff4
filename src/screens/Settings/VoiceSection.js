import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Globe from 'lucide-react-native/icons/globe';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SUPPORTED_LOCALES } from '../../domain/settings/locales';
import { BUILT_IN_TRIGGER_WORDS } from '../../domain/triggerWords/builtInTriggerWords';
import { selectLocale } from '../../store/settings/settingsSlice';
import { selectCustomTriggerWords } from '../../store/triggerWords/triggerWordSelectors';
import { MicrophoneNotice } from '../../components/app/MicrophoneNotice';
import { ChoiceRow } from './ChoiceRow';
import { MicrophoneRow } from './MicrophoneRow';

function LocaleRow() {
  const { t } = useTranslation();
  const currentLocale = useSelector(selectLocale);
  const deviceLocale = useSelector(state => state.device.locale);
  const getLocaleName = locale => t(`settings.locale.names.${locale}`);
  return (
    <ChoiceRow
      name="locale"
      icon={Globe}
      tone="project"
      title={t('settings.locale.title')}
      message={t('settings.locale.message')}
      subtitle={getLocaleName(currentLocale)}
      options={[
        {
          value: null,
          label: t('settings.automatic'),
          description: t('settings.locale.automatic', {
            name: getLocaleName(deviceLocale),
          }),
        },
        ...SUPPORTED_LOCALES.map(locale => ({
          value: locale,
          label: getLocaleName(locale),
        })),
      ]}
    />
  );
}

export function VoiceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const customTriggerWords = useSelector(selectCustomTriggerWords);
  return (
    <Section title={t('settings.sections.voice')}>
      <View style={styles.content}>
        <MicrophoneNotice />
        <RowGroup>
          <MicrophoneRow />
          <LocaleRow />
          <ListRow
            icon={Zap}
            tone="project"
            title={t('triggerWords.title')}
            subtitle={t('settings.triggerWordCounts', {
              count: customTriggerWords.length,
              builtInCount: BUILT_IN_TRIGGER_WORDS.length,
            })}
            onPress={() => navigation.navigate('TriggerWords')}
          />
          <ListRow
            icon={CircleQuestionMark}
            tone="project"
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </RowGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: 8 } });
