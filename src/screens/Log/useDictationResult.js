import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { checkTypedInput } from '../../domain/records/validation';
import { useTranscriberEvent } from '../../hooks/useTranscriberEvent';
import { checkMicrophone } from '../../store/device/deviceThunks';
import { textAppended } from '../../store/drafts/entryFieldSlice';
import { reviewTranscript } from '../../store/review/reviewInput';
import { selectLocale } from '../../store/settings/settingsSlice';

/** Opens Review with each finished dictation. The words of one that failed go to the entry field. */
export function useDictationResult(date) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { transcriber } = useServices();
  const locale = useSelector(selectLocale);

  useTranscriberEvent('final', text => {
    if (text.trim() === '') {
      showToast({ message: t('log.dictation.nothingHeard') });
    } else if (checkTypedInput(text)) {
      dispatch(textAppended(text));
    } else {
      dispatch(reviewTranscript({ text, defaultDate: date }));
    }
  });

  useTranscriberEvent('error', ({ code, text }) => {
    if (text !== '') {
      dispatch(textAppended(text));
    }
    const message = [
      t(`log.dictation.errors.${code}`),
      text && t('log.dictation.textKept'),
    ]
      .filter(Boolean)
      .join(' ');
    const download = {
      actionLabel: t('log.dictation.download'),
      onAction: () => transcriber.downloadModel(locale),
    };
    showToast({ message, ...(code === 'modelMissing' && download) });
    dispatch(checkMicrophone());
  });
}
