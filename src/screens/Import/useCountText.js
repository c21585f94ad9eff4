import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';

/** Returns a function that translates a plural key, with count written as `{{amount}}`. */
export function useCountText() {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (key, count, parameters) =>
    t(key, { ...parameters, count, amount: formatCount(count) });
}
