import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ValueRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TextField } from '../../components/common/TextField';
import { useProviderName } from '../../components/sync/useProviderName';
import { useFormatter } from '../../hooks/useFormatter';
import { selectRecordCounts } from '../../store/deletion/selectRecordCounts';
import { selectIsSyncOn } from '../../store/sync/syncSelectors';
import { FailureNotice } from './FailureNotice';
import { WarningCard } from './WarningCard';

export function TypedConfirmation({ asksAboutCloud, deletion, onConfirm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const recordCounts = useSelector(selectRecordCounts);
  const isSyncOn = useSelector(selectIsSyncOn);
  const provider = useProviderName();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deletion.confirmationWord');

  return (
    <Screen
      title={t('settings.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice deletion={deletion} />
          <TextField
            label={t('settings.deletion.confirmationLabel', { word })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            title={t(
              `settings.deletion.${asksAboutCloud ? 'continue' : 'confirm'}`,
            )}
            variant="danger"
            isDisabled={typedText.trim().toUpperCase() !== word}
            isBusy={deletion.status === 'running'}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ScrollContent>
        <WarningCard
          icon={TriangleAlert}

          title={t('settings.deletion.heading')}
          message={t('settings.deletion.message')}
        >
          <Button
            title={t('settings.deletion.backUp')}
            icon={Archive}
            variant="tint"
            onPress={() => navigation.navigate('Backup')}
          />
        </WarningCard>
        {provider && !asksAboutCloud && (
          <Notice
            message={t(
              isSyncOn
                ? 'settings.deletion.cloudKept'
                : 'settings.deletion.earlierSync',
              { provider },
            )}
          />
        )}
        <RowGroup>
          {Object.entries(recordCounts).map(([collectionName, count]) => (
            <ValueRow
              key={collectionName}
              title={t(`settings.deletion.counts.${collectionName}`)}
              value={formatCount(count)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
