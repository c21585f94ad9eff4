import FolderX from 'lucide-react-native/icons/folder-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollContent } from '../../../components/common/ScrollContent';

/** Replaces the detail of a project or client that was deleted while it was open. */
export function MissingRecord({ screenTitle, title, onBack }) {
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
            message={t('projects.detail.missingMessage')}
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
