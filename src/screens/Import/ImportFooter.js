import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { TapGuard } from '../../components/common/TapGuard';
import { useCountText } from '../../hooks/useCountText';

/** Guarded because it takes the Import button's position. */
function DoneButton({ variant, onLeave }) {
  const { t } = useTranslation();
  return (
    <TapGuard>
      <Button title={t('common.done')} variant={variant} onPress={onLeave} />
    </TapGuard>
  );
}

/** The screen's next step. rowCounts is that of the preview; isComplete means that no row is left to act on. */
export function ImportFooter({
  session,
  rowCounts,
  isPending,
  isComplete,
  onLeave,
}) {
  const { t } = useTranslation();
  const getCountText = useCountText();

  if (isComplete) {
    return <DoneButton onLeave={onLeave} />;
  }
  if (session.isImporting) {
    return (
      <Button
        isBusy
        title={getCountText('importing.importing', rowCounts.valid)}
      />
    );
  }
  if (isPending) {
    return <Button isBusy title={t('importing.checking')} />;
  }
  if (rowCounts.valid > 0) {
    return (
      <Button
        title={getCountText('importing.import', rowCounts.valid)}
        onPress={session.importRows}
      />
    );
  }
  if (session.summary) {
    return <DoneButton variant="tint" onLeave={onLeave} />;
  }
  return <Button isDisabled title={t('importing.nothingToImport')} />;
}
