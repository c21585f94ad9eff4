import { flushStorage, waitForStorage } from '../persistence/storageThunks';
import { pauseTimer, resumeTimer, stopTimer } from '../timers/timerThunks';
import { updateNotifications } from './updateNotifications';

const THUNK_CREATOR_BY_ACTION_ID = {
  pause: pauseTimer,
  resume: resumeTimer,
  stop: stopTimer,
};

/** Resolves once the change is stored and displayed, after which the system may end the process. */
function handleTimerAction({ actionId, entryId }) {
  return async dispatch => {
    if (!(await dispatch(waitForStorage()))) {
      return;
    }
    dispatch(THUNK_CREATOR_BY_ACTION_ID[actionId](entryId));
    await dispatch(flushStorage());
    await dispatch(updateNotifications({ canPrompt: false }));
  };
}

/** Connects the buttons of the timer notifications to the store. */
export function registerTimerActions() {
  return (dispatch, getState, { notifications }) => {
    notifications.setTimerActionHandler(action =>
      dispatch(handleTimerAction(action)),
    );
  };
}
