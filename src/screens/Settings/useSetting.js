import { useDispatch, useSelector } from 'react-redux';
import {
  selectSettings,
  settingsChanged,
} from '../../store/settings/settingsSlice';

/** Returns `[value, setValue]` for one key of the settings. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => selectSettings(state)[name]);
  return [value, nextValue => dispatch(settingsChanged({ [name]: nextValue }))];
}
