import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { FRONT_NAMES } from '@/constants/vocabulary';
import type { FrontId } from '@/models/api';

import { Text } from './ui/Text';

export function FrontTag({ frontId }: { frontId: FrontId }): ReactNode {
  return (
    <View style={styles.tag}>
      <Text variant="caption" weight="semibold" color={colors.text}>
        {FRONT_NAMES[frontId]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.control,
  },
});
