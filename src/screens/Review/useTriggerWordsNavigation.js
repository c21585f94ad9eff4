import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useStore } from 'react-redux';
import {
  reviewClosed,
  reviewOpened,
  selectReview,
} from '../../store/review/reviewSlice';

/** Closes Review, opens the Trigger words screen, and reopens Review when the user comes back. */
export function useTriggerWordsNavigation() {
  const navigation = useContext(NavigationContainerRefContext);
  const { dispatch, getState } = useStore();
  const [isLeaving, setIsLeaving] = useState(false);

  function openTriggerWords() {
    const { draftIds, index } = selectReview(getState());
    const originKey = navigation.getCurrentRoute().key;
    dispatch(reviewClosed());
    setIsLeaving(false);
    navigation.navigate('TriggerWords');

    const removeListener = navigation.addListener('state', () => {
      if (navigation.getCurrentRoute().key === originKey) {
        removeListener();
        dispatch(reviewOpened(draftIds.slice(index)));
      }
    });
  }

  return {
    isLeaving,
    requestTriggerWords: () => setIsLeaving(true),
    openTriggerWords,
  };
}
