import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { appBackgrounded, appForegrounded } from '../store/device/deviceSlice';
import {
  checkMicrophone,
  refreshDateAndLocale,
} from '../store/device/deviceThunks';

/** Tells the store about foregrounding, backgrounding and midnight. */
export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    let midnightTimeoutId;

    function refreshDevice() {
      dispatch(refreshDateAndLocale());
      dispatch(checkMicrophone());
      const nowMs = Date.now();
      clearTimeout(midnightTimeoutId);
      midnightTimeoutId = setTimeout(
        refreshDevice,
        startOfDay(addDays(nowMs, 1)) - nowMs,
      );
    }

    refreshDevice();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshDevice();
        dispatch(appForegrounded());
      } else if (appState === 'background') {
        dispatch(appBackgrounded());
      }
    });
    return () => {
      subscription.remove();
      clearTimeout(midnightTimeoutId);
    };
  }, [dispatch]);
}
