import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';

/** Replaces the whole app with an explanation and a retry button. */
export function FailureScreen({ onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent contentStyle={styles.content}>
        <Card role="alert">
          <EmptyState tone="warning" {...emptyStateProps}>
            <Button title={t('common.retry')} onPress={onRetry} />
          </EmptyState>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
