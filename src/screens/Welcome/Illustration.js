/** The parts that the welcome pictures share. A picture is drawn on a fixed canvas, which is scaled to fit. */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/common/AppText';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

export const CANVAS_SIZE = 320;
const RING_RADII = [70, 120, 175, 235];
const RING_OPACITY = 0.07;
const MAX_SCALE = 1.25;

export function Illustration({ width, height, children }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const scale = Math.min(Math.min(width, height) / CANVAS_SIZE, MAX_SCALE);
  return (
    <View aria-hidden style={[styles.stage, { width, height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={width / 2}
            cy={height / 2}
            r={radius * scale}
            fill={colors.chartBillable}
            opacity={RING_OPACITY}
          />
        ))}
      </Svg>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {children}
      </View>
    </View>
  );
}

/** Text that is part of a picture, so it ignores the system's text size. */
export function PictureText(textProps) {
  return <AppText maxFontSizeMultiplier={1} {...textProps} />;
}

export function FloatingCard({ style, children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]}>{children}</View>;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    stage: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.sheet,
      backgroundColor: colors.primaryTint,
    },
    canvas: {
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 14,
      paddingVertical: 12,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.overlay,
    },
  });
