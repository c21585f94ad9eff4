import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { TapGuard } from '../../components/common/TapGuard';
import { STATUS_APPEARANCE } from '../../components/sync/statusAppearance';
import { useLastSyncText } from '../../components/sync/useLastSyncText';
import { useProviderName } from '../../components/sync/useProviderName';
import { SYNC_PROBLEMS } from '../../domain/sync/syncProblems';
import {
  selectHasSignedOutNotice,
  selectProvider,
  selectSyncProblem,
  selectSyncStatus,
} from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { DatasetButtons, InvalidFileButtons } from './QuestionButtons';

const QUESTION_BUTTONS = {
  [SYNC_PROBLEMS.invalidFile]: InvalidFileButtons,
  [SYNC_PROBLEMS.fileMissing]: DatasetButtons,
  [SYNC_PROBLEMS.otherDataset]: DatasetButtons,
};

/** textKey has a `title` and a `message`. */
function StatusMessage({ textKey, ...emptyStateProps }) {
  const { t } = useTranslation();
  const provider = useProviderName();
  return (
    <Card aria-live="polite">
      <EmptyState
        title={t(`${textKey}.title`, { provider })}
        message={t(`${textKey}.message`, { provider })}
        {...emptyStateProps}
      />
    </Card>
  );
}

function SignedOutStatus({ onTurnOn }) {
  const { t } = useTranslation();
  const provider = useSelector(selectProvider);
  return (
    <StatusMessage
      textKey="sync.problems.signedOut"
      icon={CloudOff}
      tone="warning"
    >
      <Button
        title={t('sync.notice.turnOn')}
        onPress={() => onTurnOn(provider)}
      />
    </StatusMessage>
  );
}

function DeviceStatus() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusMessage
      textKey="sync.status.device"
      icon={STATUS_APPEARANCE.device.icon}
    >
      <Button
        title={t('sync.backup.title')}
        icon={Archive}
        variant="tint"
        onPress={() => navigation.navigate('Backup')}
      />
    </StatusMessage>
  );
}

function CloudStatus({ status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lastSyncText = useLastSyncText();
  const lastProblem = useSelector(selectSyncProblem);
  const problem = status === 'syncing' ? null : lastProblem;
  const QuestionButtons = QUESTION_BUTTONS[problem];

  return (
    <StatusMessage
      textKey={problem ? `sync.problems.${problem}` : `sync.status.${status}`}
      {...STATUS_APPEARANCE[status]}
    >
      {QuestionButtons ? (
        <TapGuard style={styles.answers}>
          <QuestionButtons />
        </TapGuard>
      ) : (
        <Button
          title={t('sync.syncNow')}
          icon={RefreshCw}
          variant="tint"
          isBusy={status === 'syncing'}
          onPress={() => dispatch(syncNow())}
        />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {lastSyncText}
      </AppText>
    </StatusMessage>
  );
}

/** The state of sync and what to do about it. onTurnOn receives a provider. */
export function StatusCard({ onTurnOn }) {
  const status = useSelector(selectSyncStatus);
  const isSignedOut = useSelector(selectHasSignedOutNotice);
  if (isSignedOut) {
    return <SignedOutStatus onTurnOn={onTurnOn} />;
  }
  return status === 'device' ? (
    <DeviceStatus />
  ) : (
    <CloudStatus status={status} />
  );
}

const styles = StyleSheet.create({ answers: { gap: 10 } });
