import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Badge } from '../../components/common/Badge';
import { ListRow } from '../../components/common/ListRow';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useLayout } from '../../hooks/useLayout';
import { selectMicrophoneStatus } from '../../store/device/deviceSlice';
import { requestMicrophone } from '../../store/device/deviceThunks';

const TONES = {
  granted: 'success',
  undetermined: 'primary',
  denied: 'warning',
  unsupported: 'neutral',
};

export function MicrophoneRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const { permissions } = useServices();
  const { isStacked } = useLayout();
  const status = useSelector(selectMicrophoneStatus);
  const statusName = t(`settings.microphone.${status}`);

  async function requestPermission() {
    const isConfirmed = await showDialog({
      title: t('log.microphone.requestTitle'),
      message: t('log.microphone.requestMessage'),
      confirmLabel: t('log.microphone.continue'),
    });
    if (isConfirmed) {
      dispatch(requestMicrophone());
    }
  }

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
