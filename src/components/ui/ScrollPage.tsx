import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

/** The scrolling body of a screen made of groups or cards. */
export function ScrollPage({
  contentContainerStyle,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.page, padding: 14, paddingBottom: 28 },
});
