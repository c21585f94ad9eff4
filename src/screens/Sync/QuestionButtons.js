/** The answers to the two problems that only the user can decide. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button';
import { useDialog } from '../../context/DialogContext';
import {
  mergeWithCloudFile,
  replaceInvalidCloudFile,
  stopSync,
} from '../../store/sync/syncThunks';

function KeepOfflineButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      title={t('sync.answers.keepOffline')}
      variant="tint"
      onPress={() => dispatch(stopSync())}
    />
  );
}

export function InvalidFileButtons() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();

  async function handleReplace() {
    const isConfirmed = await showDialog({
      title: t('sync.confirmReplace.title'),
      message: t('sync.confirmReplace.message'),
      confirmLabel: t('sync.confirmReplace.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(replaceInvalidCloudFile());
    }
  }

  return (
    <>
      <Button title={t('sync.answers.replace')} onPress={handleReplace} />
      <KeepOfflineButton />
    </>
  );
}

export function DatasetButtons() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <>
      <Button
        title={t('sync.answers.merge')}
        onPress={() => dispatch(mergeWithCloudFile())}
      />
      <KeepOfflineButton />
      <Button
        title={t('sync.answers.erase')}
        variant="danger"
        onPress={() =>
          navigation.navigate('DeleteData', { keepsCloudFile: true })
        }
      />
    </>
  );
}
