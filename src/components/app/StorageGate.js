import Database from 'lucide-react-native/icons/database';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectStorageStatus } from '../../store/persistence/storageSlice';
import { loadStorage } from '../../store/persistence/storageThunks';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';
import { FailureScreen } from './FailureScreen';

/** Renders children only once the stored data has been read, so that nothing can overwrite it. */
export function StorageGate({ children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector(selectStorageStatus);

  if (status === 'ready') {
    return children;
  }
  if (status === 'loading') {
    return (
      <Screen>
        <View style={styles.loading}>
          <LoadingState message={t('common.storage.loading')} />
        </View>
      </Screen>
    );
  }
  return (
    <FailureScreen
      icon={Database}
      title={t(`common.storage.${status}Title`)}
      message={t(`common.storage.${status}Message`)}
      onRetry={() => dispatch(loadStorage())}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
