import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectProvider } from '../../store/sync/syncSelectors';

/** Returns the name of the cloud drive that was chosen last, or null. */
export function useProviderName() {
  const { t } = useTranslation();
  const provider = useSelector(selectProvider);
  return provider && t(`sync.modes.${provider}.name`);
}
