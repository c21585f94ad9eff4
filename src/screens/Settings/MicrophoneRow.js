import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useLayout } from '../../hooks/useLayout';
import { useMicrophoneRequest } from '../../hooks/useMicrophoneRequest';
import { selectMicrophoneStatus } from '../../store/device/deviceSlice';

const TONES = {
  granted: 'success',
  undetermined: 'primary',
  denied: 'warning',
  unsupported: 'neutral',
};

export function MicrophoneRow() {
  const { t } = useTranslation();
  const requestPermission = useMicrophoneRequest();
  const { permissions } = useServices();
  const { isStacked } = useLayout();
  const status = useSelector(selectMicrophoneStatus);
  const statusName = t(`settings.microphone.${status}`);

  const remedies = {
    undetermined: requestPermission,
    denied: () => permissions.openSettings(),
  };

  return (
    <ListRow
      icon={Mic}
      tone="project"
      title={t('settings.microphone.title')}
      {...(isStacked
        ? { value: statusName }
        : { trailing: <Badge tone={TONES[status]} title={statusName} /> })}
      onPress={remedies[status]}
    />
  );
}
