import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/constants/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardOutline,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
