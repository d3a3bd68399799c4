import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HARDWARE_GLYPHS } from '@/constants/glyphs';
import { colors, markerColors } from '@/constants/theme';
import type { ReportedEvent } from '@/models/api';
import { getEventStages } from '@/models/eventGeometry';
import {
  getAreaDescription,
  getHardwareLabel,
  getStageDescription,
  getStageLabel,
} from '@/models/eventLabels';

import { StageGlyph } from '../StageGlyph';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Glyph } from '../ui/Glyph';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The launch, interception and impact as a sequence. */
export function EventPositions({ event }: { event: ReportedEvent }): ReactNode {
  const { t } = useTranslation('event');
  const stages = getEventStages(event);
  return (
    <Card style={styles.card}>
      {stages.length === 0 && (
        <PositionRow
          glyph={<Icon icon={faLocationDot} color={colors.iconInactive} />}
          label={t('locationNotReported')}
          value={getAreaDescription(event)}
        />
      )}
      {stages.map((stage, index) => (
        <PositionRow
          key={stage.type}
          glyph={<StageGlyph type={stage.type} isEstimated={stage.isEstimated} />}
          label={getStageLabel(event, stage)}
          value={getStageDescription(event, stage)}
          isEstimated={stage.isEstimated}
          hasConnector={index < stages.length - 1}
        />
      ))}
    </Card>
  );
}

export function EventHardware({ event }: { event: ReportedEvent }): ReactNode {
  if (event.hardware.length === 0) return null;
  return (
    <Card style={styles.card}>
      {event.hardware.map((hardware, index) => (
        <PositionRow
          key={index}
          glyph={
            <Glyph
              path={HARDWARE_GLYPHS[hardware.type]}
              color={markerColors.hardware}
              size={20}
              isHollow={hardware.estimated}
            />
          }
          label={getHardwareLabel(hardware)}
          value={hardware.label}
          isEstimated={hardware.estimated}
        />
      ))}
    </Card>
  );
}

interface PositionRowProps {
  glyph: ReactNode;
  label: string;
  value?: string;
  isEstimated?: boolean;
  hasConnector?: boolean;
}

function PositionRow({
  glyph,
  label,
  value,
  isEstimated,
  hasConnector,
}: PositionRowProps): ReactNode {
  const { t } = useTranslation('event');
  return (
    <View accessible style={styles.row}>
      <View style={styles.glyphColumn}>
        {glyph}
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="metadata">{label}</Text>
          {isEstimated && <Chip label={t('estimatedPosition')} color={markerColors.launch} />}
        </View>
        {value !== undefined && (
          <Text variant="label" weight="medium">
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 12, paddingVertical: 10 },
  row: { flexDirection: 'row', gap: 12 },
  glyphColumn: { width: 20, alignItems: 'center', gap: 6, paddingTop: 2 },
  connector: { flex: 1, width: 2, marginBottom: -6, backgroundColor: colors.track },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
