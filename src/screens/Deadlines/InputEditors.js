import { useTranslation } from 'react-i18next';
import { DatePickerDialog } from '../../components/common/DatePickerDialog';
import { getDatePart } from '../../domain/deadlines/courtClock';
import { ClosuresSheet } from './ClosuresSheet';
import { CourtStateSheet } from './CourtStateSheet';
import { PeriodSheet } from './PeriodSheet';
import { PresetSheet } from './PresetSheet';
import { ServiceSheet } from './ServiceSheet';

/** The picker of each input row; openName is the row whose picker is shown. */
export function InputEditors({ calculator, openName, onClose }) {
  const { t } = useTranslation();
  const { fields, input, calculation, changeFields, applyPreset } = calculator;
  return (
    <>
      {openName === 'triggerDate' && (
        <DatePickerDialog
          title={t('deadlines.fields.triggerDate')}
          value={getDatePart(input.triggerAt)}
          onChange={triggerDate => changeFields({ triggerDate })}
          onClose={onClose}
        />
      )}
      {openName === 'triggerTime' && (
        <DatePickerDialog
          mode="time"
          title={t('deadlines.fields.triggerTime')}
          value={fields.triggerTime}
          onChange={triggerTime => changeFields({ triggerTime })}
          onClose={onClose}
        />
      )}
      <PresetSheet
        isOpen={openName === 'preset'}
        onClose={onClose}
        selectedPreset={fields.preset}
        onSelect={applyPreset}
      />
      <PeriodSheet
        isOpen={openName === 'period'}
        onClose={onClose}
        calculator={calculator}
      />
      <ServiceSheet
        isOpen={openName === 'service'}
        onClose={onClose}
        input={input}
        onChange={serviceMethod => changeFields({ serviceMethod })}
      />
      <CourtStateSheet isOpen={openName === 'state'} onClose={onClose} />
      <ClosuresSheet
        isOpen={openName === 'closures'}
        onClose={onClose}
        initialDate={getDatePart(calculation?.resultAt ?? input.triggerAt)}
      />
    </>
  );
}
