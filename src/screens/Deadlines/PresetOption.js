import { OptionRow } from '../../components/common/OptionRow';
import { describePreset } from './calculationText';

export function PresetOption({ preset, ...rowProps }) {
  const { title, detail } = describePreset(preset);
  return <OptionRow title={title} subtitle={detail} {...rowProps} />;
}
