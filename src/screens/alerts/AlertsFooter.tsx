import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useNowMs } from '@/hooks/useNowMs';
import { usePersistedState } from '@/hooks/usePersistedState';
import { useServices } from '@/hooks/useServices';
import { DAY_MS } from '@/models/calendar';
import { formatRecentTime } from '@/models/timeFormat';
import { buildTestNotification } from '@/services/alerts/notificationContent';

import { useNotificationPermission } from './useNotificationPermission';

export function AlertsFooter(): ReactNode {
  const { t } = useTranslation('alerts');
  const { alerts, clock, notifier } = useServices();
  const nowMs = useNowMs();
  const { isDenied } = useNotificationPermission();
  const { lastCheckAtMs } = usePersistedState(alerts.syncState).state;
  const isOverdue = lastCheckAtMs === null || nowMs - lastCheckAtMs > DAY_MS;

  function sendTestNotification(): void {
    notifier.showNotification(buildTestNotification()).catch(() => Alert.alert(t('testFailed')));
  }

  return (
    <View style={styles.footer}>
      <View style={styles.texts}>
        <Text
          variant="metadata"
          weight="semibold"
          color={isOverdue ? colors.bannerText : colors.text}
        >
          {lastCheckAtMs === null
            ? t('neverChecked')
            : t('lastChecked', {
                time: formatRecentTime(lastCheckAtMs, nowMs, clock.getTimeZone()),
              })}
        </Text>
        <Text variant="metadata">{t('timeliness')}</Text>
      </View>
      {!isDenied && (
        <Button variant="secondary" label={t('sendTest')} onPress={sendTestNotification} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 16, paddingTop: 6 },
  texts: { gap: 2, paddingHorizontal: 4 },
});
