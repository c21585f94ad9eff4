import isEqual from 'lodash-es/isEqual';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { DatePickerDialog } from '../../components/common/DatePickerDialog';
import { SelectField } from '../../components/common/SelectField';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import {
  countDays,
  getQuickRanges,
  setRangeDate,
} from '../../domain/reports/dateRanges';
import { useCountText } from '../../hooks/useCountText';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../store/device/deviceSlice';
import { selectRecordedRange } from '../../store/reports/reportSelectors';

const DATE_FIELDS = ['startDate', 'endDate'];

function CustomRangePage({ initialRange, onApply }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getCountText = useCountText();
  const today = useSelector(selectToday);
  const allTime = useSelector(selectRecordedRange);
  const [range, setRange] = useState(initialRange);
  const [pickedField, setPickedField] = useState(null);
  const quickRanges = { ...getQuickRanges(today), ...(allTime && { allTime }) };

  return (
    <SheetPage
      title={t('reports.customRange.title')}
      footer={
        <Button
          title={getCountText('reports.customRange.apply', countDays(range))}
          onPress={() => onApply(range)}
        />
      }
    >
      <ChipRow>
        {Object.entries(quickRanges).map(([name, quickRange]) => (
          <Chip
            key={name}
            title={t(`reports.customRange.choices.${name}`)}
            isSelected={isEqual(quickRange, range)}
            onPress={() => onApply(quickRange)}
          />
        ))}
      </ChipRow>
      {DATE_FIELDS.map(field => (
        <SelectField
          key={field}
          label={t(`reports.customRange.${field}`)}
          value={formatDate(range[field], 'full')}
          icon={Calendar}
          onPress={() => setPickedField(field)}
        />
      ))}
      {pickedField && (
        <DatePickerDialog
          title={t(`reports.customRange.${pickedField}`)}
          value={range[pickedField]}
          onChange={date => setRange(setRangeDate(range, pickedField, date))}
          onClose={() => setPickedField(null)}
        />
      )}
    </SheetPage>
  );
}

/** Picks a range, starting from range. A quick choice applies at once. */
export function CustomRangeSheet({ isOpen, range, onChange, onClose }) {
  function applyRange(newRange) {
    onChange(newRange);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <CustomRangePage initialRange={range} onApply={applyRange} />
    </Sheet>
  );
}
