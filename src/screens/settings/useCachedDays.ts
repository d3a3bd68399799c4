import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import { useServices } from '@/hooks/useServices';

interface CachedDays {
  dayCount: number;
  kilobytes: number;
  clearDays: () => Promise<void>;
}

export function useCachedDays(): CachedDays {
  const { t } = useTranslation(['settings', 'app']);
  const { archive, confirmAction } = useServices();
  const { data: entries = [], refetch } = useQuery({
    queryKey: ['cachedDays'],
    queryFn: archive.dayCache.listEntries,
    staleTime: 0,
    subscribed: useIsFocused(),
  });

  async function clearDays(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('storage.confirmTitle'),
      message: t('storage.confirmMessage'),
      confirmLabel: t('storage.clear'),
      cancelLabel: t('app:cancel'),
    });
    if (!isConfirmed) return;
    await archive.dayCache.clearEntries().catch(() => Alert.alert(t('storage.clearFailed')));
    await refetch();
  }

  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  return { dayCount: entries.length, kilobytes: Math.ceil(byteCount / 1000), clearDays };
}
