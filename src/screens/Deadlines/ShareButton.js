import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatter } from '../../hooks/useFormatter';
import { createShareText } from './calculationText';

export function ShareButton({ calculation }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const formatter = useFormatter();
  const showToast = useToast();

  function shareCalculation() {
    files
      .shareText(createShareText(calculation, formatter))
      .catch(() =>
        showToast({ message: t('deadlines.calculation.shareFailed') }),
      );
  }

  return (
    <Button
      variant="tint"
      icon={Share}
      title={t('deadlines.calculation.share')}
      onPress={shareCalculation}
    />
  );
}
