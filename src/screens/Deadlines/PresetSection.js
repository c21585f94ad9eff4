import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { PRESETS } from '../../domain/deadlines/presets';
import { PresetOption } from './PresetOption';

/** The common periods, which a tablet has room to list under the inputs. */
export function PresetSection({ selectedPreset, onSelect }) {
  const { t } = useTranslation();
  return (
    <Section title={t('deadlines.period.common')}>
      <RowGroup>
        {PRESETS.map(preset => (
          <PresetOption
            key={preset.id}
            preset={preset}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
