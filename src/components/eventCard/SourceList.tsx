import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { ReportedEvent, SourceRef } from '@/models/api';
import { getSourceLabels } from '@/models/eventCredit';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SourceListProps {
  sources: SourceRef[];
  attribution?: ReportedEvent['attribution'];
}

export function SourceList({ sources, attribution }: SourceListProps): ReactNode {
  const { t } = useTranslation('event');
  const openUrl = useOpenUrl();
  return (
    <View style={styles.list}>
      {sources.map((source, index) => {
        const { title, detail } = getSourceLabels(source);
        return (
          <Touchable
            key={index}
            role="link"
            label={t('openSource', { outlet: source.outlet })}
            accessibilityHint={source.headline}
            onPress={() => openUrl(source.url)}
          >
            <Card style={styles.source}>
              <View style={styles.texts}>
                <Text weight="medium">{title}</Text>
                <Text variant="metadata">{detail}</Text>
              </View>
              <Icon icon={faArrowUpRightFromSquare} size={14} color={colors.action} />
            </Card>
          </Touchable>
        );
      })}
      {attribution && (
        <Touchable
          role="link"
          label={t('attribution', attribution)}
          onPress={() => openUrl(attribution.url)}
          style={styles.attribution}
        >
          <Text variant="metadata" color={colors.action}>
            {t('attribution', attribution)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1 },
  attribution: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
