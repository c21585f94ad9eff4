import Scale from 'lucide-react-native/icons/scale';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { useLayout } from '../../hooks/useLayout';
import { describePreset } from './calculationText';

/** Offers the common periods, or names the chosen preset. */
export function PresetRow({ preset, onPress, onClear }) {
  const { t } = useTranslation();
  const icon = useLayout().isStacked ? undefined : Scale;
  if (!preset) {
    return (
      <ListRow
        icon={icon}
        title={t('deadlines.period.common')}
        titleColor="primary"
        subtitle={t('deadlines.period.commonDetail')}
        onPress={onPress}
      />
    );
  }
  const { title, subtitle } = describePreset(preset);
  return (
    <View style={styles.row}>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        accessibilityHint={t('deadlines.period.changePresetHint')}
        trailing={null}
        onPress={onPress}
        style={styles.preset}
      />
      <IconButton
        icon={X}
        variant="plainMuted"
        label={t('deadlines.period.clearPreset', { title })}
        onPress={onClear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 3 },
  preset: { flex: 1, paddingRight: 0 },
});
