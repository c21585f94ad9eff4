import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { updateNotifications } from '../../store/notifications/updateNotifications';

/** status is null until it has been read. It is read again on focus and on foreground. */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () =>
        permissions.checkNotifications().then(setStatus);
      refreshStatus();
      const subscription = AppState.addEventListener('change', refreshStatus);
      return () => subscription.remove();
    }, [permissions]),
  );

  async function requestPermission() {
    setStatus(await permissions.requestNotifications());
    dispatch(updateNotifications({ canPrompt: false }));
  }

  return { status, requestPermission };
}
