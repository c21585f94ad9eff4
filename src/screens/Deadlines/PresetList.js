import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { PRESETS_BY_STAGE } from '../../domain/deadlines/presets';
import { describePreset } from './calculationText';

/** The common periods, in one section for each stage of a case. */
export function PresetList({ selectedPreset, onSelect }) {
  const { t } = useTranslation();
  return Object.entries(PRESETS_BY_STAGE).map(([stage, presets]) => (
    <Section key={stage} title={t(`deadlines.stages.${stage}`)}>
      <RowGroup>
        {presets.map(preset => (
          <OptionRow
            key={preset.id}
            {...describePreset(preset)}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}
