import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAppFonts } from '@/hooks/useAppFonts';

import { PHONE_SIZES } from './phoneSizes';

/** The app in a phone-sized iframe, beside controls for what a browser lacks. */
export function PhoneFrame(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, setSize] = useState(PHONE_SIZES.large);
  const [checkResult, setCheckResult] = useState('');
  useAppFonts();

  function getPreview(): Window['preview'] {
    return frameRef.current?.contentWindow?.preview;
  }

  function runCheck(): void {
    getPreview()
      ?.runCheck()
      .then(
        (feed) => setCheckResult(`Checked ${feed.events.length} events.`),
        (error: Error) => setCheckResult(`Check failed: ${error.message}`),
      );
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <View style={styles.phone}>
        <iframe
          ref={frameRef}
          title="Groundtrack"
          src={window.location.href}
          style={{ ...size, border: 0 }}
        />
      </View>
      <View style={styles.controls}>
        <Text variant="title">Groundtrack preview</Text>
        <SettingsGroup title="Simulated phone">
          <ControlSwitch
            label="Small screen"
            onChange={(isSmall) => setSize(isSmall ? PHONE_SIZES.small : PHONE_SIZES.large)}
          />
          <ControlSwitch
            label="Offline"
            onChange={(isOffline) => getPreview()?.device.setState({ isOffline })}
          />
          <ControlSwitch
            label="Deny notifications"
            onChange={(isDenied) =>
              getPreview()?.device.setState({ permissionStatus: isDenied ? 'denied' : 'granted' })
            }
          />
        </SettingsGroup>
        <Button label="Run a background check" onPress={runCheck} />
        <Text variant="metadata">
          {checkResult ||
            'To see a notification, save an alert, publish a matching event and run a check.'}
        </Text>
      </View>
    </ScrollView>
  );
}

function ControlSwitch({
  label,
  onChange,
}: {
  label: string;
  onChange: (value: boolean) => void;
}): ReactNode {
  const [value, setValue] = useState(false);
  return (
    <SettingsRow label={label}>
      <Switch
        label={label}
        value={value}
        onValueChange={(nextValue) => {
          setValue(nextValue);
          onChange(nextValue);
        }}
      />
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: '#08090A' },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
  },
  phone: { overflow: 'hidden', borderWidth: 8, borderColor: colors.control, borderRadius: 40 },
  controls: { width: 300, gap: 16 },
});
