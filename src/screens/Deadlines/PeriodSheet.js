import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { TextField } from '../../components/common/TextField';
import { DIRECTIONS, UNITS } from '../../domain/deadlines/period';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../locales/translateError';
import { formatMoment } from './formatMoment';

// Longer than any valid amount, so that 1000 gets an error instead of becoming 100.
const MAX_AMOUNT_LENGTH = 6;
const QUICK_AMOUNTS = { days: [14, 21, 30], hours: [24, 48, 72] };

function PeriodPage({ calculator, onDone }) {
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
      <ChipRow>
        {QUICK_AMOUNTS[fields.unit].map(count => (
          <Chip
            key={count}
            title={t(`deadlines.period.${fields.unit}`, { count })}
            isSelected={String(count) === fields.amountText}
            onPress={() => changeField('amountText', String(count))}
          />
        ))}
      </ChipRow>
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
    </SheetPage>
  );
}

export function PeriodSheet({ isOpen, onClose, calculator }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <PeriodPage calculator={calculator} onDone={onClose} />
    </Sheet>
  );
}
