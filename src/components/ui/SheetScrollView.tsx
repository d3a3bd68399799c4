import type { ComponentRef, ReactNode } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

/**
 * Scrolls inside a Sheet. The sheet's own ScrollView relies on simultaneousHandlers, which Gesture
 * Handler 3 reads only in LegacyScrollView. Without it, the sheet's pan gesture cancels the scroll.
 */
export function SheetScrollView(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
): ReactNode {
  const scrollHandlers = useScrollHandlers<ComponentRef<typeof ScrollView>>();
  return <LegacyScrollView {...props} {...scrollHandlers} bounces={false} />;
}
