import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { StageGlyph } from '@/components/StageGlyph';
import { Card } from '@/components/ui/Card';
import { Glyph } from '@/components/ui/Glyph';
import { Text } from '@/components/ui/Text';
import { HARDWARE_GLYPHS, KIND_GLYPHS } from '@/constants/glyphs';
import { colors, markerColors, spacing } from '@/constants/theme';
import { HARDWARE_NAMES, KIND_NAMES, STAGE_NAMES } from '@/constants/vocabulary';
import { EVENT_KINDS, HARDWARE_TYPES } from '@/models/api';
import { STAGE_TYPES } from '@/models/eventGeometry';

export function Legend(): ReactNode {
  const { t } = useTranslation('globe', { keyPrefix: 'legend' });
  return (
    <View style={styles.legend}>
      <Text variant="title" role="heading">
        {t('title')}
      </Text>
      <LegendSection title={t('markers')}>
        {STAGE_TYPES.map((type) => (
          <LegendItem key={type} label={STAGE_NAMES[type]}>
            <StageGlyph type={type} />
          </LegendItem>
        ))}
        <LegendItem label={t('path')}>
          <PathSample />
        </LegendItem>
      </LegendSection>
      <LegendSection title={t('estimates')} note={t('pathNote')}>
        <LegendItem label={t('hollow')}>
          <StageGlyph type="launch" isEstimated />
        </LegendItem>
        <LegendItem label={t('dashed')}>
          <PathSample dashPattern="3 3" />
        </LegendItem>
      </LegendSection>
      <LegendSection title={t('hardware')}>
        {HARDWARE_TYPES.map((type) => (
          <LegendItem key={type} label={HARDWARE_NAMES[type]}>
            <Glyph path={HARDWARE_GLYPHS[type]} color={markerColors.hardware} size={20} />
          </LegendItem>
        ))}
      </LegendSection>
      <LegendSection title={t('kinds')} note={t('severityNote')}>
        {EVENT_KINDS.map((kind) => (
          <LegendItem key={kind} label={KIND_NAMES[kind]}>
            <Glyph path={KIND_GLYPHS[kind]} color={colors.accent} size={20} />
          </LegendItem>
        ))}
      </LegendSection>
    </View>
  );
}

interface LegendSectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

function LegendSection({ title, note, children }: LegendSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="metadata" weight="medium" role="heading">
        {title}
      </Text>
      <Card style={styles.items}>{children}</Card>
      {note !== undefined && <Text variant="metadata">{note}</Text>}
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="label" weight="medium">
        {label}
      </Text>
    </View>
  );
}

function PathSample({ dashPattern }: { dashPattern?: string }): ReactNode {
  return (
    <Svg width={20} height={20}>
      <Path
        d="M1 16Q10 -4 19 16"
        fill="none"
        stroke={markerColors.launch}
        strokeWidth={1.8}
        strokeDasharray={dashPattern}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 14, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
  section: { gap: 6 },
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, padding: 12 },
  item: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 10 },
});
