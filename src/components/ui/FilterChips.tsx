import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ToggleChip } from './ToggleChip';

/** Leaves part of the previous chip visible when scrolling to the checked one. */
const SCROLL_MARGIN = 96;

interface FilterChipsProps<Value> {
  /** The label of the first chip, which clears the filter. */
  allLabel: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChips<Value>({
  allLabel,
  options,
  getLabel,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const checkedOffset = offsets[String(value)] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, checkedOffset - SCROLL_MARGIN) });
  }, [checkedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...options].map((option) => (
        <View
          key={String(option)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [String(option)]: layout.x }))
          }
        >
          <ToggleChip
            role="radio"
            label={option === undefined ? allLabel : getLabel(option)}
            isChecked={option === value}
            onPress={() => onChange(option)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: spacing.rowHorizontal },
});
