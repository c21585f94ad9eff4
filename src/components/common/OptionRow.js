import Check from 'lucide-react-native/icons/check';
import { useTheme } from '../../context/ThemeContext';
import { ListRow } from './ListRow';

/** A ListRow that is one choice of several. */
export function OptionRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Check size={20} color={colors.primary} /> : null}
      {...rowProps}
    />
  );
}
