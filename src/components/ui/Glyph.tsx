import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { GLYPH_GRID_SIZE } from '@/constants/glyphs';

interface GlyphProps {
  path: string;
  color: string;
  size: number;
  isHollow?: boolean;
  testID?: string;
}

export function Glyph({ path, color, size, isHollow = false, testID }: GlyphProps): ReactNode {
  return (
    <View>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_GRID_SIZE} ${GLYPH_GRID_SIZE}`}>
        <Path
          testID={testID}
          d={path}
          fill={isHollow ? 'none' : color}
          fillRule="evenodd"
          stroke={isHollow ? color : 'none'}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
