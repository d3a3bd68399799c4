import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Text } from './Text';

interface SettingsGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footer, children }: SettingsGroupProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="metadata" weight="medium" role="heading" style={styles.note}>
          {title}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="metadata" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  note: { paddingHorizontal: 14 },
  group: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.group },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.groupSeparator },
});
