import { useController } from 'react-hook-form';
import { Section } from '../../../components/common/Section';
import { SegmentedControl } from '../../../components/common/SegmentedControl';

/** A labelled SegmentedControl bound to the field `name` of a form. */
export function FormChoiceField({ control, name, label, options, footnote }) {
  const { field } = useController({ control, name });
  return (
    <Section title={label} footnote={footnote}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
