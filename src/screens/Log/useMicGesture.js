import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useDictation } from '../../context/DictationContext';
import { useMicrophoneRequest } from '../../hooks/useMicrophoneRequest';
import { selectMicrophoneStatus } from '../../store/device/deviceSlice';

const MAX_TAP_DURATION_MS = 400;
const CANCEL_DISTANCE = 90;

// The press must last wherever the finger drifts while the user speaks.
const UNLIMITED_RETENTION = {
  top: 2000,
  bottom: 2000,
  left: 2000,
  right: 2000,
};

/** Returns the mic's Pressable props: hold to talk, tap to talk hands-free, slide left to cancel. */
export function useMicGesture() {
  const requestMicrophone = useMicrophoneRequest();
  const dictation = useDictation();
  const isGranted = useSelector(selectMicrophoneStatus) === 'granted';
  const touchRef = useRef(null);

  function startDictation(options) {
    Keyboard.dismiss();
    dictation.start(options);
  }

  async function requestPermissionAndStart() {
    if (await requestMicrophone()) {
      startDictation({ isHeld: false });
    }
  }

  if (!isGranted) {
    return { onPress: requestPermissionAndStart };
  }
  return {
    pressRetentionOffset: UNLIMITED_RETENTION,
    onPressIn({ nativeEvent }) {
      touchRef.current = {
        startX: nativeEvent.pageX,
        startedAtMs: Date.now(),
        hasPressEnded: false,
      };
      startDictation({ isHeld: true });
    },
    onPressMove({ nativeEvent }) {
      if (touchRef.current?.startX - nativeEvent.pageX > CANCEL_DISTANCE) {
        dictation.cancel();
      }
    },
    onPressOut() {
      if (Date.now() - touchRef.current.startedAtMs < MAX_TAP_DURATION_MS) {
        dictation.continueHandsFree();
      } else {
        dictation.stop();
      }
    },
    // TalkBack and switch access send a press with no touch before it.
    onPress() {
      if (touchRef.current && !touchRef.current.hasPressEnded) {
        touchRef.current.hasPressEnded = true;
      } else {
        startDictation({ isHeld: false });
      }
    },
  };
}
