import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { PrivacyRows } from '../../components/sync/PrivacyRows';
import { useProviderName } from '../../components/sync/useProviderName';
import { useDialog } from '../../context/DialogContext';
import {
  selectHasPendingChanges,
  selectProvider,
  selectStorageMode,
} from '../../store/sync/syncSelectors';
import { stopSync } from '../../store/sync/syncThunks';
import { StatusCard } from './StatusCard';
import { StorageModeRows } from './StorageModeRows';
import { TurnOnSyncPage } from './TurnOnSyncPage';

/** With route.params.offersSignIn it opens on the sheet of the provider that was chosen last. */
export function StorageScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const providerName = useProviderName();
  const storageMode = useSelector(selectStorageMode);
  const hasPendingChanges = useSelector(selectHasPendingChanges);
  const lastProvider = useSelector(selectProvider);
  const [offeredProvider, setOfferedProvider] = useState(
    route.params?.offersSignIn ? lastProvider : null,
  );
  const closeSheet = () => setOfferedProvider(null);

  async function confirmTurnOff() {
    const isConfirmed = await showDialog({
      title: t('sync.confirmTurnOff.title'),
      message: t(
        hasPendingChanges
          ? 'sync.confirmTurnOff.pendingMessage'
          : 'sync.confirmTurnOff.message',
        { provider: providerName },
      ),
      confirmLabel: t('sync.confirmTurnOff.confirm'),
    });
    if (isConfirmed) {
      dispatch(stopSync());
    }
  }

  function handleModeChange(mode) {
    if (mode === 'device') {
      confirmTurnOff();
    } else {
      setOfferedProvider(mode);
    }
  }

  return (
    <Screen title={t('sync.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <StatusCard onTurnOn={setOfferedProvider} />
        <Section
          title={t('sync.modesLabel')}
          footnote={t('sync.modesFootnote')}
        >
          <StorageModeRows onChange={handleModeChange} />
        </Section>
        {storageMode !== 'device' && (
          <Section title={t('sync.privacy.label')}>
            <PrivacyRows provider={storageMode} />
          </Section>
        )}
      </ScrollContent>
      <Sheet isOpen={offeredProvider !== null} onClose={closeSheet}>
        {offeredProvider && (
          <TurnOnSyncPage provider={offeredProvider} onDone={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}
