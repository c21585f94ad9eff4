import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Mic from 'lucide-react-native/icons/mic';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { useTheme } from '../context/ThemeContext';
import { useStyles } from '../hooks/useStyles';
import { COLUMN_STYLE, RADII } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';

const ICONS = {
  Log: Mic,
  Projects: Briefcase,
  Deadlines: CalendarClock,
  Reports: ChartColumn,
  Settings: SlidersHorizontal,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const Icon = ICONS[route.name];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View
                style={[styles.capsule, isSelected && styles.selectedCapsule]}
              >
                <Icon size={20} color={colors[color]} />
              </View>
              <AppText
                variant="tiny"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t(`common.tabs.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: { ...COLUMN_STYLE, flexDirection: 'row' },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingTop: 6,
      paddingBottom: 6,
    },
    capsule: {
      width: 54,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.pill,
    },
    selectedCapsule: { backgroundColor: colors.primaryTint },
  });
