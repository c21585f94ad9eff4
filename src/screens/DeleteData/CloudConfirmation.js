import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { FailureNotice } from './FailureNotice';

const SCOPE_ICONS = { everywhere: Cloud, device: Smartphone };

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

  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice deletion={deletion} provider={provider} />
          <Button
            title={isRetry ? t('common.retry') : confirmTitle}
            variant="danger"
            isDisabled={selectedScope === null}
            isBusy={isRunning}
            onPress={() => onConfirm(selectedScope)}
          />
        </>
      }
    >
      <ScrollContent>
        <Card>
          <EmptyState
            icon={CloudOff}
            tone="danger"
            title={t('settings.deletion.cloud.heading', { provider })}
            message={t('settings.deletion.cloud.message', { provider })}
          />
        </Card>
        <RowGroup>
          {Object.entries(SCOPE_ICONS).map(([scope, icon]) => (
            <OptionRow
              key={scope}
              icon={icon}
              tone={scope === selectedScope ? 'danger' : 'neutral'}
              title={t(`settings.deletion.cloud.${scope}.title`, { provider })}
              subtitle={t(`settings.deletion.cloud.${scope}.text`, {
                provider,
              })}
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
