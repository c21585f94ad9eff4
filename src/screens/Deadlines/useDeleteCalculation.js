import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import {
  calculationDeleted,
  calculationsSaved,
} from '../../store/calculations/calculationsSlice';

/** Returns a function that deletes a saved calculation and offers Undo. */
export function useDeleteCalculation() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  return calculation => {
    dispatch(calculationDeleted(calculation.id));
    showToast({
      message: t('deadlines.saved.deleted'),
      onAction: () => dispatch(calculationsSaved([calculation])),
    });
  };
}
