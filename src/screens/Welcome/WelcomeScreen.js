import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
