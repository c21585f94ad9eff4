import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { useCountText } from '../../hooks/useCountText';

/** refusal is a result of checkImportSize. */
export function RefusalCard({ refusal: { code, count, maxCount }, onClear }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  return (
    <Card role="alert">
      <EmptyState
        icon={FileX}
        tone="danger"
        title={getCountText(`importing.refusal.${code}`, count)}
        message={getCountText('importing.refusal.remedy', maxCount)}
      >
        <Button title={t('importing.refusal.action')} onPress={onClear} />
      </EmptyState>
    </Card>
  );
}
