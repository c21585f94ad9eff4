import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { useFormatter } from '../../hooks/useFormatter';
import {
  addClosure,
  removeClosure,
} from '../../store/calculations/closureThunks';
import { ResultNotices } from './ResultNotices';

/** ResultNotices with the action that resolves each warning. */
export function CalculatorNotices({ calculation, onChooseState }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatDate } = useFormatter();

  function addClosureWithUndo(date) {
    dispatch(addClosure(date));
    showToast({
      message: t('deadlines.closures.added', {
        date: formatDate(date, 'medium'),
      }),
      onAction: () => dispatch(removeClosure(date)),
    });
  }

  function getActions({ code, reason, date }) {
    if (code === 'uncertainHoliday') {
      return [
        {
          title: t('deadlines.uncertain.addClosure'),
          onPress: () => addClosureWithUndo(date),
        },
      ];
    }
    return reason === 'noState'
      ? [
          {
            title: t('deadlines.incomplete.chooseState'),
            onPress: onChooseState,
          },
        ]
      : [];
  }

  return <ResultNotices calculation={calculation} getActions={getActions} />;
}
