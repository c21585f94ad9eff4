import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Sheet } from '../../components/common/Sheet';
import { SheetList } from '../../components/common/SheetList';
import { SheetPage } from '../../components/common/SheetPage';
import { TextField } from '../../components/common/TextField';
import { DIRECTIONS, UNITS } from '../../domain/deadlines/period';
import { PRESETS } from '../../domain/deadlines/presets';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../locales/translateError';
import { PresetOption } from './PresetOption';
import { formatMoment } from './stepText';

// Longer than any valid amount, so that 1000 gets an error instead of becoming 100.
const MAX_AMOUNT_LENGTH = 6;

function PeriodPage({ calculator, onShowPresets, onDone }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fields, errors, calculation, changeFields } = calculator;
  const hint =
    calculation &&
    t('deadlines.period.ends', {
      date: formatMoment(calculation.resultAt, 'full', formatter),
    });

  function changeField(name, value) {
    if (value !== fields[name]) {
      changeFields({ [name]: value, preset: null });
    }
  }

  return (
    <SheetPage
      title={t('deadlines.fields.period')}
      footer={<Button title={t('common.done')} onPress={onDone} />}
    >
      <TextField
        label={t('deadlines.period.amount')}
        value={fields.amountText}
        onChangeText={amountText => changeField('amountText', amountText)}
        onSubmitEditing={onDone}
        error={translateError(errors.amount)}
        hint={hint}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_AMOUNT_LENGTH}
        selectTextOnFocus
      />
      <SegmentedControl
        label={t('deadlines.period.unit')}
        options={UNITS.map(value => ({
          value,
          label: t(`deadlines.period.units.${value}`),
        }))}
        value={fields.unit}
        onChange={unit => changeField('unit', unit)}
      />
      <SegmentedControl
        label={t('deadlines.period.direction')}
        options={DIRECTIONS.map(value => ({
          value,
          label: t(`deadlines.period.directions.${value}`),
        }))}
        value={fields.direction}
        onChange={direction => changeField('direction', direction)}
      />
      <RowGroup>
        <ListRow
          icon={Scale}
          title={t('deadlines.period.common')}
          subtitle={t('deadlines.period.commonDetail')}
          onPress={onShowPresets}
        />
      </RowGroup>
    </SheetPage>
  );
}

function PresetPage({ selectedPreset, onSelect, onBack }) {
  const { t } = useTranslation();

  function renderPreset({ item: preset }) {
    return (
      <PresetOption
        preset={preset}
        isSelected={preset === selectedPreset}
        onPress={() => onSelect(preset)}
      />
    );
  }

  return (
    <SheetPage
      title={t('deadlines.period.common')}
      onBack={onBack}
      isScrollable={false}
    >
      <SheetList
        data={PRESETS}
        initialNumToRender={PRESETS.length}
        renderItem={renderPreset}
      />
    </SheetPage>
  );
}

function PeriodPages({ calculator, onDone }) {
  const [isShowingPresets, setIsShowingPresets] = useState(false);

  function selectPreset(preset) {
    calculator.applyPreset(preset);
    onDone();
  }

  return isShowingPresets ? (
    <PresetPage
      selectedPreset={calculator.fields.preset}
      onSelect={selectPreset}
      onBack={() => setIsShowingPresets(false)}
    />
  ) : (
    <PeriodPage
      calculator={calculator}
      onShowPresets={() => setIsShowingPresets(true)}
      onDone={onDone}
    />
  );
}

export function PeriodSheet({ isOpen, onClose, calculator }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <PeriodPages calculator={calculator} onDone={onClose} />
    </Sheet>
  );
}
