import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { SheetPage } from './SheetPage';

/** Picks one of a few options, `[{ value, label, description }]`, and closes. */
export function OptionSheet({
  isOpen,
  onClose,
  title,
  message,
  options,
  value,
  onChange,
}) {
  function selectOption(option) {
    onChange(option.value);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetPage title={title}>
        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        <RowGroup>
          {options.map(option => (
            <OptionRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </SheetPage>
    </Sheet>
  );
}
