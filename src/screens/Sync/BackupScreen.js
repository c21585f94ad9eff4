import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Sheet } from '../../components/common/Sheet';
import { useToast } from '../../context/ToastContext';
import { RestoreBackupCard } from './RestoreBackupCard';
import { RestorePreviewPage } from './RestorePreviewPage';
import { ShareBackupCard } from './ShareBackupCard';

export function BackupScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [pickedFile, setPickedFile] = useState(null);

  function handleRestored() {
    setPickedFile(null);
    showToast({ message: t('sync.backup.restored') });
  }

  return (
    <Screen title={t('sync.backup.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <ShareBackupCard />
        <RestoreBackupCard onPicked={setPickedFile} />
      </ScrollContent>
      <Sheet isOpen={pickedFile !== null} onClose={() => setPickedFile(null)}>
        {pickedFile && (
          <RestorePreviewPage {...pickedFile} onRestored={handleRestored} />
        )}
      </Sheet>
    </Screen>
  );
}
