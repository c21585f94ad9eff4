import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

export function useTranscriberEvent(event, listener) {
  const { transcriber } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => transcriber.addListener(event, payload => handleEvent(payload)),
    [event, transcriber],
  );
}
