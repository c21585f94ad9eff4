import { useNavigation, usePreventRemove } from '@react-navigation/native';
import noop from 'lodash-es/noop';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useProviderName } from '../../components/sync/useProviderName';
import { useToast } from '../../context/ToastContext';
import { eraseDevice } from '../../store/deletion/eraseDevice';
import { deleteCloudFile } from '../../store/sync/syncThunks';

/**
 * deleteData(scope) runs Delete all, then shows the welcome pages. scope is
 * 'device' or 'everywhere'. deletion is `{ status, scope, errorCode }`, with
 * status 'idle', 'running', 'cloudFailed', 'eraseFailed' or 'done'.
 */
export function useDeletion() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const provider = useProviderName();
  const [deletion, setDeletion] = useState({ status: 'idle' });
  // Deleting the cloud file signs out, so a retry after it must skip that step.
  const isCloudDeletedRef = useRef(false);

  // Leaving would hide a failure, and let the user log time that is about to be erased.
  usePreventRemove(deletion.status === 'running', noop);

  useEffect(() => {
    if (deletion.status === 'done') {
      navigation.reset({ routes: [{ name: 'Welcome' }] });
    }
  }, [deletion.status, navigation]);

  async function deleteData(scope) {
    setDeletion({ status: 'running', scope });
    if (scope === 'everywhere' && !isCloudDeletedRef.current) {
      try {
        await dispatch(deleteCloudFile());
        isCloudDeletedRef.current = true;
      } catch (error) {
        setDeletion({ status: 'cloudFailed', scope, errorCode: error.code });
        return;
      }
    }
    try {
      await dispatch(eraseDevice());
    } catch {
      setDeletion({ status: 'eraseFailed', scope });
      return;
    }
    showToast({
      message: isCloudDeletedRef.current
        ? t('settings.deletion.doneWithCloud', { provider })
        : t('settings.deletion.done'),
    });
    setDeletion({ status: 'done' });
  }

  return { deletion, deleteData };
}
