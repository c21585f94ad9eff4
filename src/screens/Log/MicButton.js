import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

const SIZE = 62;

export function MicButton({
  icon: Icon = Mic,
  isDisabled = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      isDisabled={isDisabled}
      style={[styles.button, isDisabled ? styles.disabled : styles.enabled]}
      {...touchableProps}
    >
      {isDisabled ? (
        <MicOff size={26} color={colors.text} />
      ) : (
        <Icon size={26} color={colors.onPrimary} />
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    button: {
      width: SIZE,
      height: SIZE,
      borderRadius: RADII.pill,
      alignItems: 'center',
      justifyContent: 'center',
    },
    enabled: { backgroundColor: colors.primary, boxShadow: shadows.glow },
    disabled: { backgroundColor: colors.chartNonBillable },
  });
