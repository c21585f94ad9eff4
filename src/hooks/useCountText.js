import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter';

/** Returns getCountText(key, count), which translates a plural key that writes count as `{{formattedCount}}`. */
export function useCountText() {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (key, count) => t(key, { count, formattedCount: formatCount(count) });
}
