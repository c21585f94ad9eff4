import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { PresetList } from './PresetList';

export function PresetSheet({ isOpen, onClose, selectedPreset, onSelect }) {
  const { t } = useTranslation();

  function selectPreset(preset) {
    onSelect(preset);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetPage
        title={t('deadlines.period.common')}
        action={
          <Button
            variant="plain"
            size="link"
            title={t('common.cancel')}
            onPress={onClose}
          />
        }
      >
        <PresetList selectedPreset={selectedPreset} onSelect={selectPreset} />
      </SheetPage>
    </Sheet>
  );
}
