import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { colors, radii } from '@/constants/theme';

/** A status message in one line, so that the map behind it stays visible. */
export function MapNotice({ icon, title, action }: StatusMessageProps): ReactNode {
  return (
    <Glass aria-live="polite" style={styles.notice}>
      <Icon icon={icon} color={colors.bannerText} />
      <Text
        variant="label"
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: radii.chip,
  },
  title: { flex: 1, paddingVertical: 14 },
});
