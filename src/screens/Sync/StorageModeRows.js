import Cloud from 'lucide-react-native/icons/cloud';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useServices } from '../../context/ServicesContext';
import { selectStorageMode } from '../../store/sync/syncSelectors';

const MODE_ICONS = { device: Smartphone, icloud: Cloud, gdrive: HardDrive };

/** onChange receives a mode other than the current one. */
export function StorageModeRows({ onChange }) {
  const { t } = useTranslation();
  const { cloudStores } = useServices();
  const storageMode = useSelector(selectStorageMode);

  function getRowProps(mode) {
    const availability = cloudStores[mode]?.getAvailability() ?? 'available';
    if (availability !== 'available') {
      // Not a disabled button, whose dimming would make the reason hard to read.
      return {
        accessible: true,
        'aria-disabled': true,
        tone: 'neutral',
        titleColor: 'textSecondary',
        subtitle: t(`sync.unavailable.${availability}`),
      };
    }
    return {
      subtitle: t(`sync.modes.${mode}.description`),
      onPress: () => mode !== storageMode && onChange(mode),
    };
  }

  return (
    <RowGroup>
      {Object.entries(MODE_ICONS).map(([mode, icon]) => (
        <OptionRow
          key={mode}
          icon={icon}
          title={t(`sync.modes.${mode}.name`)}
          isSelected={mode === storageMode}
          {...getRowProps(mode)}
        />
      ))}
    </RowGroup>
  );
}
