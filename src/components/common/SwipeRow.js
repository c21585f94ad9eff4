import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function SwipeActions({ actions, onActionPress }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ name, title, icon: Icon, tone, onPress }) => (
        <Touchable
          key={name}
          tabIndex={-1}
          onPress={() => onActionPress(onPress)}
          style={[styles.action, { backgroundColor: tones[tone].background }]}
        >
          <Icon size={18} color={tones[tone].text} />
          <AppText
            variant="tiny"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={{ color: tones[tone].text }}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * A pressable row with swipe actions, `[{ name, title, icon, tone, onPress }]`,
 * which are also its accessibility actions. itemId closes a recycled row.
 */
export function SwipeRow({
  itemId,
  leftActions = [],
  rightActions = [],
  onPress,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef(null);
  const isSwipedRef = useRef(false);
  const actions = [...leftActions, ...rightActions];

  useEffect(() => {
    if (isSwipedRef.current) {
      isSwipedRef.current = false;
      swipeableRef.current.reset();
    }
  }, [itemId]);

  function closeAndRun(runAction) {
    swipeableRef.current.close();
    // The keyboard would cover the toast that offers Undo.
    Keyboard.dismiss();
    runAction();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      renderLeftActions={() => (
        <SwipeActions actions={leftActions} onActionPress={closeAndRun} />
      )}
      renderRightActions={() => (
        <SwipeActions actions={rightActions} onActionPress={closeAndRun} />
      )}
    >
      <Touchable
        accessibilityActions={actions.map(({ name, title }) => ({
          name,
          label: title,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={() => !isSwipedRef.current && onPress()}
        {...touchableProps}
      />
    </ReanimatedSwipeable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    actions: { flexDirection: 'row' },
    action: {
      // Four actions must fit a 320-point screen, because both sides share one layer.
      width: 71,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
    },
  });
