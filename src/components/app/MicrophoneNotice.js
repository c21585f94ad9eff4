import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Notice } from '../common/Notice';
import { useServices } from '../../context/ServicesContext';
import {
  selectIsMicrophoneDisabled,
  selectMicrophoneStatus,
} from '../../store/device/deviceSlice';

/** Explains why the mic is disabled. */
export function MicrophoneNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const status = useSelector(selectMicrophoneStatus);
  if (!useSelector(selectIsMicrophoneDisabled)) {
    return null;
  }
  return (
    <Notice
      icon={MicOff}
      title={t(`log.microphone.${status}Title`)}
      message={t(`log.microphone.${status}Message`)}
      actions={
        status === 'denied'
          ? [
              {
                title: t('log.microphone.openSettings'),
                onPress: () => permissions.openSettings(),
              },
            ]
          : []
      }
    />
  );
}
