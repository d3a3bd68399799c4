import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';
import { createQueryClient } from '@/hooks/queryClient';
import { useAppFonts } from '@/hooks/useAppFonts';
import { i18n } from '@/locales/i18n';
import type { WidgetService } from '@/services/widgets/widgetService';

import { TheaterPicker } from './TheaterPicker';
import { useWidgetChange } from './useWidgetChange';

interface ConfigurationProps {
  widgets: WidgetService;
  widgetId: number;
  /** Closes the screen. With 'cancel', the launcher discards a widget that is being placed. */
  setResult: (result: 'ok' | 'cancel') => void;
}

/** The React root that an Android launcher opens to configure a map widget. */
export function WidgetConfigurationRoot(props: ConfigurationProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const areFontsReady = useAppFonts();
  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style="light" />
        <SafeAreaView edges={['bottom']} style={styles.root}>
          {areFontsReady && <ConfigurationPicker {...props} />}
        </SafeAreaView>
      </I18nextProvider>
    </QueryClientProvider>
  );
}

function ConfigurationPicker({ widgets, widgetId, setResult }: ConfigurationProps): ReactNode {
  const { hasFailed, submitChange } = useWidgetChange(() => setResult('ok'));
  return (
    <TheaterPicker
      hasFailed={hasFailed}
      onSelect={(frontId) => submitChange(() => widgets.bindWidget(widgetId, frontId))}
      onBack={() => setResult('cancel')}
    />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
