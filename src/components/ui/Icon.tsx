import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: string;
}

export function Icon({ icon, size = 16, color = colors.text }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={color} />
    </View>
  );
}
