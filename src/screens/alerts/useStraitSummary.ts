import { useTranslation } from 'react-i18next';

import { STRAIT_NAMES } from '@/constants/vocabulary';

/** Returns "All straits", "3 straits" or the name of the only one. */
export function useStraitSummary(straitIds: string[]): string {
  const { t } = useTranslation('alerts');
  if (straitIds.length === Object.keys(STRAIT_NAMES).length) return t('allStraits');
  if (straitIds.length > 1) return t('straitCount', { count: straitIds.length });
  return straitIds.map((id) => STRAIT_NAMES[id]).join('');
}
