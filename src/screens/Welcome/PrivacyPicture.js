import AudioLines from 'lucide-react-native/icons/audio-lines';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { CANVAS_SIZE, FloatingCard, PictureText } from './Illustration';

const SHIELD_PATH =
  'M160 76c12 9 24 13 38 14v32c0 25-15 41-38 50-23-9-38-25-38-50V90c14-1 26-5 38-14z';
const SHACKLE_PATH = 'M151 118v-6a9 9 0 0 1 18 0v6';
const ROW_OFFSETS = [192, 222, 252];

function Phone() {
  const { colors } = useTheme();
  return (
    <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
      <Rect
        x={88}
        y={22}
        width={144}
        height={276}
        rx={28}
        fill={colors.surface}
        stroke={colors.toast}
        strokeWidth={6}
      />
      <Rect x={140} y={34} width={40} height={11} rx={6} fill={colors.toast} />
      <Path d={SHIELD_PATH} fill={colors.primary} />
      <Path
        d={SHACKLE_PATH}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
      />
      <Rect
        x={144}
        y={117}
        width={32}
        height={25}
        rx={6}
        fill={colors.onPrimary}
      />
      <Circle cx={160} cy={129.5} r={3.5} fill={colors.primary} />
      {ROW_OFFSETS.map((y, index) => (
        <G key={y} transform={`translate(106 ${y})`}>
          <Rect
            width={22}
            height={22}
            rx={7}
            fill={colors.avatars[index].background}
          />
          <Rect
            x={30}
            y={3}
            width={54}
            height={6}
            rx={3}
            fill={colors.chartNonBillable}
          />
          <Rect
            x={30}
            y={13}
            width={76}
            height={6}
            rx={3}
            fill={colors.border}
          />
        </G>
      ))}
    </Svg>
  );
}

function PromiseBadge({ name, icon: Icon, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FloatingCard style={[styles.badge, style]}>
      <Icon size={16} color={colors.primary} />
      <PictureText variant="smallBold">
        {t(`help.welcome.privacy.badges.${name}`)}
      </PictureText>
    </FloatingCard>
  );
}

/** A locked phone among the app's three promises. */
export function PrivacyPicture() {
  return (
    <>
      <Phone />
      <PromiseBadge name="account" icon={UserX} style={styles.account} />
      <PromiseBadge name="tracking" icon={EyeOff} style={styles.tracking} />
      <PromiseBadge name="speech" icon={AudioLines} style={styles.speech} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  account: { top: 54, left: 16, transform: [{ rotate: '-4deg' }] },
  tracking: { top: 152, right: 14, transform: [{ rotate: '4deg' }] },
  speech: { top: 246, left: 16, transform: [{ rotate: '3deg' }] },
});
