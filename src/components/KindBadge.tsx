import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_GLYPHS } from '@/constants/glyphs';
import { colors, getSeverityColor, radii, sizes } from '@/constants/theme';
import { KIND_NAMES } from '@/constants/vocabulary';
import type { EventKind } from '@/models/api';

import { Glyph } from './ui/Glyph';

interface KindBadgeProps {
  kind: EventKind;
  severity: number;
  size?: number;
}

export function KindBadge({ kind, severity, size = sizes.badge }: KindBadgeProps): ReactNode {
  return (
    <View
      role="img"
      aria-label={KIND_NAMES[kind]}
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: getSeverityColor(severity) },
      ]}
    >
      <Glyph path={KIND_GLYPHS[kind]} color={colors.textOnFill} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
});
