import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { DatePickerDialog } from '../../components/common/DatePickerDialog';
import { FieldFrame } from '../../components/common/FieldFrame';
import { ListRow } from '../../components/common/ListRow';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { selectDraftBillable } from '../../store/drafts/selectDraftBillable';

export function DateAndBillable({ draft, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatter();
  const { isStacked } = useLayout();
  const isBillable = useSelector(state => selectDraftBillable(state, draft));
  const [isPickingDate, setIsPickingDate] = useState(false);
  const isUncertain = draft.uncertainFields.includes('date');
  const day = formatDay(draft.date);

  return (
    <View style={[styles.fields, !isStacked && styles.sideBySide]}>
      <FieldFrame
        isUncertain={isUncertain}
        hint={isUncertain ? t('review.uncertain.date') : undefined}
        style={!isStacked && styles.date}
      >
        <ListRow
          label={t('review.dateLabel', { day })}
          leading={<Calendar size={18} color={colors.textSecondary} />}
          title={day}
          trailing={null}
          onPress={() => setIsPickingDate(true)}
          style={styles.row}
        />
      </FieldFrame>
      <FieldFrame style={!isStacked && styles.billable}>
        <SwitchRow
          label={t('common.billable')}
          title={t(isBillable ? 'common.billable' : 'common.nonBillable')}
          isOn={isBillable}
          onChange={explicitBillable => onChange({ explicitBillable })}
          style={styles.row}
        />
      </FieldFrame>
      {isPickingDate && (
        <DatePickerDialog
          title={t('review.date')}
          value={draft.date}
          onChange={date => onChange({ date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  date: { flexGrow: 1, flexBasis: 140 },
  billable: { flexGrow: 1, flexBasis: 176 },
  row: { gap: 8, paddingHorizontal: 12, paddingVertical: 9 },
});
