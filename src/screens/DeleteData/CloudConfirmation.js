import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useTheme } from '../../context/ThemeContext';
import { FailureNotice } from './FailureNotice';
import { WarningCard } from './WarningCard';

const SCOPE_ICONS = { everywhere: Cloud, device: Smartphone };

function ScopeRow({ scope, provider, isSelected, ...rowProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Indicator = isSelected ? CircleCheck : Circle;
  return (
    <OptionRow
      icon={SCOPE_ICONS[scope]}
      tone={isSelected ? 'danger' : 'neutral'}
      title={t(`settings.deletion.cloud.${scope}.title`, { provider })}
      subtitle={t(`settings.deletion.cloud.${scope}.text`, { provider })}
      isSelected={isSelected}
      trailing={
        <Indicator
          size={22}
          color={isSelected ? colors.danger : colors.textSecondary}
        />
      }
      {...rowProps}
    />
  );
}

/** No scope is preselected, so that a double tap on the previous page's button deletes nothing. */
export function CloudConfirmation({ provider, deletion, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedScope, setSelectedScope] = useState(null);
  const isRunning = deletion.status === 'running';
  const isRetry = !isRunning && deletion.scope === selectedScope;
  const confirmTitle = selectedScope
    ? t(`settings.deletion.cloud.${selectedScope}.confirm`, { provider })
    : t('common.delete');

  // Brings the notice of a failure into view.
  const scrollViewRef = useRef(null);
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [deletion]);

  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          title={isRetry ? t('settings.deletion.retry') : confirmTitle}
          variant="danger"
          isDisabled={selectedScope === null}
          isBusy={isRunning}
          onPress={() => onConfirm(selectedScope)}
        />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <FailureNotice deletion={deletion} provider={provider} />
        <WarningCard
          icon={CloudOff}

          title={t('settings.deletion.cloud.heading', { provider })}
          message={t('settings.deletion.cloud.message', { provider })}
        />
        <RowGroup>
          {Object.keys(SCOPE_ICONS).map(scope => (
            <ScopeRow
              key={scope}
              scope={scope}
              provider={provider}
              isSelected={scope === selectedScope}
              isDisabled={isRunning}
              onPress={() => setSelectedScope(scope)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
