import { useState } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { useSetting } from './useSetting';

/** A row that shows the setting `name` and picks it from options in a sheet. */
export function ChoiceRow({ name, title, message, options, ...rowProps }) {
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={title} onPress={() => setIsOpen(true)} {...rowProps} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}
