import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';

export function DeadlinesScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Deadlines')} />;
}
