import times from 'lodash-es/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';

export function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('help.welcome.progress', {
        pageNumber: pageIndex + 1,
        pageCount,
      })}
      style={styles.dots}
    >
      {times(pageCount, index => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.current]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dots: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 6,
      paddingBottom: 8,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.chartNonBillable,
    },
    current: { width: 24, backgroundColor: colors.primary },
  });
