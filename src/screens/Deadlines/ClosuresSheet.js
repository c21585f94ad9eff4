import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DatePickerDialog } from '../../components/common/DatePickerDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { useToast } from '../../context/ToastContext';
import { useFormatter } from '../../hooks/useFormatter';
import {
  addClosure,
  removeClosure,
} from '../../store/calculations/closureThunks';
import { selectSettings } from '../../store/settings/settingsSlice';

function ClosureRow({ date }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const dateText = useFormatter().formatDate(date, 'full');

  function removeWithUndo() {
    dispatch(removeClosure(date));
    showToast({
      message: t('deadlines.closures.removed'),
      onAction: () => dispatch(addClosure(date)),
    });
  }

  return (
    <ListRow
      title={dateText}
      trailing={
        <IconButton
          icon={X}
          variant="plainMuted"
          label={t('deadlines.closures.remove', { date: dateText })}
          onPress={removeWithUndo}
          style={styles.remove}
        />
      }
    />
  );
}

function ClosuresPage({ initialDate, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { closures } = useSelector(selectSettings);
  const [isPicking, setIsPicking] = useState(false);

  return (
    <SheetPage
      title={t('deadlines.fields.closures')}
      action={
        <Button
          variant="plain"
          size="link"
          title={t('common.done')}
          onPress={onDone}
        />
      }
      footer={
        <Button
          variant="tint"
          icon={Plus}
          title={t('deadlines.closures.add')}
          onPress={() => setIsPicking(true)}
        />
      }
    >
      {closures.length === 0 ? (
        <EmptyState
          icon={CalendarOff}
          title={t('deadlines.closures.empty')}
          message={t('deadlines.closures.help')}
        />
      ) : (
        <>
          <AppText color="textSecondary">
            {t('deadlines.closures.help')}
          </AppText>
          <RowGroup>
            {closures.map(date => (
              <ClosureRow key={date} date={date} />
            ))}
          </RowGroup>
        </>
      )}
      {isPicking && (
        <DatePickerDialog
          title={t('deadlines.closures.add')}
          value={initialDate}
          onChange={date => dispatch(addClosure(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SheetPage>
  );
}

/** initialDate is where the date picker starts. */
export function ClosuresSheet({ isOpen, onClose, initialDate }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ClosuresPage initialDate={initialDate} onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -9, marginRight: -12 },
});
