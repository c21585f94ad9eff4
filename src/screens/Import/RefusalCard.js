import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { useFormatter } from '../../hooks/useFormatter';

/** refusal is a result of checkImportSize. */
export function RefusalCard({ refusal: { code, count, maxCount }, onClear }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <Card role="alert">
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t(`importing.refusal.${code}`, { amount: formatCount(count) })}
        message={t('importing.refusal.remedy', {
          limit: formatCount(maxCount),
        })}
      >
        <Button title={t('importing.refusal.action')} onPress={onClear} />
      </EmptyState>
    </Card>
  );
}
