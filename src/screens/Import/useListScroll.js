import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Scrolls the list to its top when revision changes, and to the paste box when
 * the keyboard opens for it, since a summary above pushes it under the keyboard.
 */
export function useListScroll({ revision, isEditingLine }) {
  const listRef = useRef(null);
  const boxOffsetRef = useRef(0);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [revision]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!isEditingLine) {
        listRef.current.scrollToOffset({
          offset: boxOffsetRef.current,
          animated: true,
        });
      }
    });
    return () => subscription.remove();
  }, [isEditingLine]);

  function handleBoxLayout(event) {
    boxOffsetRef.current = event.nativeEvent.layout.y;
  }

  return { listRef, handleBoxLayout };
}
