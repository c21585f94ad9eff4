import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useCountText } from '../../hooks/useCountText';

export function ImportButton({ validCount, isPending, isImporting, onPress }) {
  const { t } = useTranslation();
  const getCountText = useCountText();

  if (isImporting) {
    return (
      <Button isBusy title={getCountText('importing.importing', validCount)} />
    );
  }
  if (isPending) {
    return <Button isBusy title={t('importing.checking')} />;
  }
  return validCount > 0 ? (
    <Button
      title={getCountText('importing.import', validCount)}
      onPress={onPress}
    />
  ) : (
    <Button isDisabled title={t('importing.nothingToImport')} />
  );
}
