import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { useCountText } from '../../hooks/useCountText';
import { DateOrderNotice } from './DateOrderNotice';
import { ImportTotals } from './ImportTotals';
import { StatusFilter } from './StatusFilter';

/** What stands between the paste box and the preview's rows. */
export function PreviewOverview({
  preview,
  selectedStatus,
  onSelectStatus,
  onChangeDateOrder,
}) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const { rows, rowCounts, dateOrder, ignoredColumns } = preview;

  if (rows.length === 0) {
    return (
      <Notice
        title={t('importing.noRows.title')}
        message={t('importing.noRows.message')}
      />
    );
  }
  return (
    <>
      {rowCounts.duplicate === rows.length && (
        <Notice
          tone="success"
          icon={CircleCheck}
          title={t('importing.allDuplicates.title')}
          message={t('importing.allDuplicates.message')}
        />
      )}
      {rowCounts.valid > 0 && (
        <Card style={styles.card}>
          <AppText role="heading" variant="label" color="textSecondary">
            {t('importing.previewTitle')}
          </AppText>
          <ImportTotals summary={preview} />
          {rowCounts.error > 0 && (
            <AppText variant="captionBold" color="danger">
              {getCountText('importing.errorsSkipped', rowCounts.error)}
            </AppText>
          )}
          {ignoredColumns.length > 0 && (
            <AppText variant="caption" color="textSecondary" numberOfLines={4}>
              {t('importing.ignoredColumns', {
                names: ignoredColumns.join(', '),
              })}
            </AppText>
          )}
        </Card>
      )}
      {dateOrder && (
        <DateOrderNotice dateOrder={dateOrder} onChange={onChangeDateOrder} />
      )}
      <StatusFilter
        rowCounts={rowCounts}
        selectedStatus={selectedStatus}
        onSelect={onSelectStatus}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
