import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Notice } from '../../components/common/Notice';
import { useFormatter } from '../../hooks/useFormatter';
import { describeCautiousDate, describeWarning } from './calculationText';

/** The cautious date and the warnings. getActions(warning) returns a warning's Notice actions. */
export function ResultNotices({ calculation, getActions }) {
  const formatter = useFormatter();
  const { cautious, warnings, state } = calculation;
  return (
    <>
      {cautious && (
        <Notice
          tone="primary"
          icon={ShieldCheck}
          {...describeCautiousDate(cautious, formatter)}
        />
      )}
      {warnings.map(warning => (
        <Notice
          key={warning.name ?? warning.code}
          actions={getActions?.(warning)}
          {...describeWarning(warning, state, formatter)}
        />
      ))}
    </>
  );
}
