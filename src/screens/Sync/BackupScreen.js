import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Sheet } from '../../components/common/Sheet';
import { useToast } from '../../context/ToastContext';
import { selectProjects } from '../../store/projects/projectSelectors';
import { RestoreBackupCard } from './RestoreBackupCard';
import { RestorePreviewPage } from './RestorePreviewPage';
import { ShareBackupCard } from './ShareBackupCard';

export function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // Someone with nothing to back up has come to restore.
  const hasProjects = useSelector(selectProjects).length > 0;
  const [pickedFile, setPickedFile] = useState(null);

  function handleRestored() {
    setPickedFile(null);
    showToast({ message: t('sync.backup.restored') });
  }

  return (
    <Screen title={t('sync.backup.title')} onBack={navigation.goBack}>
      <ScrollContent>
        {hasProjects && <ShareBackupCard isMainAction />}
        <RestoreBackupCard
          isMainAction={!hasProjects}
          onPicked={setPickedFile}
        />
        {!hasProjects && <ShareBackupCard />}
      </ScrollContent>
      <Sheet isOpen={pickedFile !== null} onClose={() => setPickedFile(null)}>
        {pickedFile && (
          <RestorePreviewPage {...pickedFile} onRestored={handleRestored} />
        )}
      </Sheet>
    </Screen>
  );
}
