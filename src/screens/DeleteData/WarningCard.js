import { useWindowDimensions } from 'react-native';
import { MessageCard } from '../../components/common/MessageCard';

// The height, in points of unscaled text, that shows the large card and the rows below it.
const MIN_LARGE_CARD_WINDOW_HEIGHT = 800;

/** Shrinks on a short window, so that it cannot hide the choices below it. */
export function WarningCard(cardProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <MessageCard
      tone="danger"
      isCompact={height / fontScale < MIN_LARGE_CARD_WINDOW_HEIGHT}
      {...cardProps}
    />
  );
}
