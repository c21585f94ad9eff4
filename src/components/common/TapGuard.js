import { StyleSheet, View } from 'react-native';
import { useIsTapReady } from '../../hooks/useIsTapReady';

/** Keeps a double tap from reaching controls that have just appeared or moved under the finger. */
export function TapGuard({ resetKey, style, children }) {
  const isTapReady = useIsTapReady(resetKey);
  return (
    <View collapsable={false} style={[style, !isTapReady && styles.blocking]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'box-only' } });
