import FolderX from 'lucide-react-native/icons/folder-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

/** Replaces the detail of a project, client or calculation that was deleted while it was open. */
export function MissingRecord({ screenTitle, title, message, onBack }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={screenTitle} onBack={onBack} />
      <ScrollContent>
        <Card>
          <EmptyState
            icon={FolderX}
            tone="neutral"
            title={title}
            message={message ?? t('projects.detail.missingMessage')}
          >
            <Button
              title={t('projects.detail.goBack')}
              variant="tint"
              onPress={onBack}
            />
          </EmptyState>
        </Card>
      </ScrollContent>
    </>
  );
}
