import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Chip, ChipRow } from '../../components/common/Chip';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useCountText } from '../../hooks/useCountText';

const STATUSES = ['valid', 'error', 'duplicate'];

/** The heading of the preview's rows, with a chip for each status when they differ. */
export function StatusFilter({ rowCounts, selectedStatus, onSelect }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const statuses = STATUSES.filter(status => rowCounts[status] > 0);
  const isMixed = statuses.length > 1;
  const getTitle = status =>
    getCountText(`importing.filter.${status}`, rowCounts[status]);

  return (
    <View>
      <SectionLabel
        title={isMixed ? t('importing.filter.title') : getTitle(statuses[0])}
        trailing={
          <AppText variant="small" color="textSecondary" style={styles.hint}>
            {t('importing.filter.hint')}
          </AppText>
        }
        style={styles.label}
      />
      {isMixed && (
        <ChipRow>
          <Chip
            title={t('importing.filter.all')}
            isSelected={!selectedStatus}
            onPress={() => onSelect(null)}
          />
          {statuses.map(status => (
            <Chip
              key={status}
              title={getTitle(status)}
              isSelected={status === selectedStatus}
              onPress={() => onSelect(status)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: 0 },
  hint: { maxWidth: '50%', textAlign: 'right' },
});
