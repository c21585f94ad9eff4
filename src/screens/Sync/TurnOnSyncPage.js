import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SheetPage } from '../../components/common/SheetPage';
import { PrivacyRows } from '../../components/sync/PrivacyRows';
import { CLOUD_ERROR_CODES } from '../../domain/cloud/cloudErrors';
import { selectStorageMode } from '../../store/sync/syncSelectors';
import { startSync } from '../../store/sync/syncThunks';

function getErrorKey(error, provider) {
  if (error.code === CLOUD_ERROR_CODES.signedOut) {
    return `sync.turnOn.signedOut.${provider}`;
  }
  return error.code === CLOUD_ERROR_CODES.unreachable
    ? 'sync.turnOn.unreachable'
    : 'sync.turnOn.failed';
}

/** The sheet page that explains provider and signs in to it. */
export function TurnOnSyncPage({ provider, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const storageMode = useSelector(selectStorageMode);
  // The text must not change while the sheet closes.
  const [previousMode] = useState(storageMode);
  const [isConnecting, setIsConnecting] = useState(false);
  const [errorKey, setErrorKey] = useState(null);
  const names = {
    provider: t(`sync.modes.${provider}.name`),
    previousProvider: t(`sync.modes.${previousMode}.name`),
  };

  async function handleConfirm() {
    setIsConnecting(true);
    setErrorKey(null);
    try {
      if (await dispatch(startSync(provider))) {
        onDone();
      }
    } catch (error) {
      setErrorKey(getErrorKey(error, provider));
    }
    setIsConnecting(false);
  }

  return (
    <SheetPage
      title={t('sync.turnOn.title', names)}
      footer={
        <>
          {errorKey && <Notice tone="danger" message={t(errorKey, names)} />}
          <Button
            title={t('sync.turnOn.confirm', names)}
            isBusy={isConnecting}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {previousMode === 'device'
          ? t('sync.turnOn.message')
          : t('sync.turnOn.switchMessage', names)}
      </AppText>
      <PrivacyRows provider={provider} />
    </SheetPage>
  );
}
