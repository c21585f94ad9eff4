import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { exportReport } from '../../store/reports/exportReport';

/** progress is null when no export runs, and otherwise its finished fraction. */
export function useReportExport(filter) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showDialog = useDialog();
  const [progress, setProgress] = useState(null);

  async function startExport() {
    setProgress(0);
    try {
      await dispatch(exportReport(filter, setProgress));
      setProgress(null);
    } catch {
      setProgress(null);
      const shouldRetry = await showDialog({
        title: t('reports.export.failedTitle'),
        message: t('reports.export.failedMessage'),
        confirmLabel: t('common.retry'),
      });
      if (shouldRetry) {
        await startExport();
      }
    }
  }

  return { progress, startExport };
}
