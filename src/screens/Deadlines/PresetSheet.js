import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { PRESETS_BY_STAGE } from '../../domain/deadlines/presets';
import { describePreset } from './calculationText';

/** The common periods, in one section for each stage of a case. */
function PresetList({ selectedPreset, onSelect }) {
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

export function PresetSheet({ isOpen, onClose, selectedPreset, onSelect }) {
  const { t } = useTranslation();

  function selectPreset(preset) {
    onSelect(preset);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetPage
        title={t('deadlines.period.common')}
        action={
          <Button
            variant="plain"
            size="link"
            title={t('common.cancel')}
            onPress={onClose}
          />
        }
      >
        <PresetList selectedPreset={selectedPreset} onSelect={selectPreset} />
      </SheetPage>
    </Sheet>
  );
}
