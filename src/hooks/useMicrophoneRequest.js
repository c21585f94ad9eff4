import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialog } from '../context/DialogContext';
import { requestMicrophone } from '../store/device/deviceThunks';

/** Returns a function that explains dictation, shows the system's prompt and resolves true when granted. */
export function useMicrophoneRequest() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  return async () => {
    const isConfirmed = await showDialog({
      title: t('log.microphone.requestTitle'),
      message: t('log.microphone.requestMessage'),
      confirmLabel: t('log.microphone.continue'),
    });
    return isConfirmed && (await dispatch(requestMicrophone())) === 'granted';
  };
}
