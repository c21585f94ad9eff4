import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useReportExport } from './useReportExport';

/** Shares the entries of filter as CSV, and shows the percentage of a long export. */
export function ExportButton({ filter, title, ...buttonProps }) {
  const { t } = useTranslation();
  const { progress, startExport } = useReportExport(filter);
  const percent = Math.round(progress * 100);
  const hasPercent = percent > 0 && percent < 100;
  return (
    <Button
      variant="tint"
      icon={Share}
      title={hasPercent ? t('reports.export.progress', { percent }) : title}
      isBusy={progress !== null}
      onPress={startExport}
      {...buttonProps}
    />
  );
}
