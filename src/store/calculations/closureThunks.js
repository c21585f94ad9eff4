import union from 'lodash-es/union';
import without from 'lodash-es/without';
import { selectSettings, settingsChanged } from '../settings/settingsSlice';

export function addClosure(date) {
  return (dispatch, getState) => {
    const { closures } = selectSettings(getState());
    dispatch(settingsChanged({ closures: union(closures, [date]).sort() }));
  };
}

export function removeClosure(date) {
  return (dispatch, getState) => {
    const { closures } = selectSettings(getState());
    dispatch(settingsChanged({ closures: without(closures, date) }));
  };
}
