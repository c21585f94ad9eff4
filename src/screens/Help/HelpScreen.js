import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { selectIsMicrophoneDisabled } from '../../store/device/deviceSlice';
import { SPACING } from '../../theme/metrics';
import { ExampleRow, LeadExample } from './Example';
import { HELP_PAGES } from './helpExamples';

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const isMicrophoneDisabled = useSelector(selectIsMicrophoneDisabled);
  const [mode, setMode] = useState(isMicrophoneDisabled ? 'type' : 'say');
  const { leadExample, sections } = HELP_PAGES[mode];

  return (
    <Screen
      title={t('help.title')}
      onBack={navigation.goBack}
      header={
        <SegmentedControl
          label={t('help.modes.label')}
          options={Object.keys(HELP_PAGES).map(value => ({
            value,
            label: t(`help.modes.${value}`),
          }))}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      }
    >
      <ScrollContent key={mode}>
        <LeadExample name={leadExample} mode={mode} />
        {Object.entries(sections).map(([sectionName, exampleNames]) => (
          <Section
            key={sectionName}
            title={t(`help.sections.${sectionName}.title`)}
            footnote={t(`help.sections.${sectionName}.footnote`, '')}
          >
            <RowGroup>
              {exampleNames.map(name => (
                <ExampleRow key={name} name={name} mode={mode} />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Button
          title={t('help.manageTriggerWords')}
          icon={Zap}
          variant="tint"
          onPress={() => navigation.navigate('TriggerWords')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
