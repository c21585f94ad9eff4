import { toCalendarDate } from '../../domain/dates/calendarDate';
import { getLocaleForCountry } from '../../domain/settings/locales';
import { deviceChanged, selectMicrophoneStatus } from './deviceSlice';

export function refreshDateAndLocale() {
  return (dispatch, getState, { getCountryCode }) => {
    dispatch(
      deviceChanged({
        today: toCalendarDate(Date.now()),
        locale: getLocaleForCountry(getCountryCode()),
      }),
    );
  };
}

function updateMicrophoneStatus(getPermissionStatus) {
  return async (dispatch, getState, { permissions, transcriber }) => {
    const isAvailable = await transcriber.isAvailable();
    const microphoneStatus = isAvailable
      ? await getPermissionStatus(permissions)
      : 'unsupported';
    dispatch(deviceChanged({ microphoneStatus }));
    return selectMicrophoneStatus(getState());
  };
}

/** Reads the status without prompting, and resolves with it. */
export function checkMicrophone() {
  return updateMicrophoneStatus(permissions => permissions.checkMicrophone());
}

/** Shows the system prompts, and resolves with the resulting status. */
export function requestMicrophone() {
  return updateMicrophoneStatus(permissions => permissions.requestMicrophone());
}
