import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { SeverityBar } from '@/components/SeverityBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsLinkRow, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { CREDITS } from '@/constants/credits';
import { colors, radii } from '@/constants/theme';
import {
  FRONT_NAMES,
  FRONT_SCOPES,
  SEVERITY_DESCRIPTIONS,
  SEVERITY_LEVELS,
} from '@/constants/vocabulary';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { FRONT_IDS } from '@/models/api';
import { getDisplayHost } from '@/models/links';

import type { ScreenProps } from '../screenProps';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { config, views } = useServices();
  const openUrl = useOpenUrl();

  return (
    <>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollPage>
        <View style={styles.identity}>
          <Image source={require('../../../assets/icon.png')} style={styles.icon} />
          <Text variant="title">{t('appName')}</Text>
          <Text variant="metadata">{t('version', { version: config.version })}</Text>
        </View>
        <View style={styles.notice}>
          <Text variant="row" color={colors.bannerText}>
            {t('noticeTitle')}
          </Text>
          <Text color={colors.bannerText}>{t('notice')}</Text>
        </View>
        <SettingsGroup title={t('privacyTitle')}>
          <SettingsRow label={t('privacy')} description={t('privacyDetail')} />
          {views.TileMap && <SettingsRow label={t('mapbox')} description={t('mapboxDetail')} />}
        </SettingsGroup>
        <SettingsGroup title={t('severityTitle')} footer={t('severityFooter')}>
          {SEVERITY_LEVELS.map((level) => (
            <SettingsRow
              key={level}
              label={t('severityLevel', { level })}
              description={SEVERITY_DESCRIPTIONS[level]}
            >
              <SeverityBar severity={level} width={56} />
            </SettingsRow>
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('methodTitle')}>
          {(['estimates', 'paths', 'times', 'casualties', 'coverage'] as const).map((topic) => (
            <SettingsRow
              key={topic}
              label={t(`method.${topic}.title`)}
              description={t(`method.${topic}.text`)}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('frontsTitle')}>
          {FRONT_IDS.map((id) => (
            <SettingsRow key={id} label={FRONT_NAMES[id]} description={FRONT_SCOPES[id]} />
          ))}
        </SettingsGroup>
        <SettingsGroup title={t('creditsTitle')}>
          {CREDITS.map(({ name, usage, license, licenseUrl, url }) => (
            <SettingsLinkRow
              key={name}
              label={name}
              description={`${usage}\n${getDisplayHost(url)} · ${license}`}
              onPress={() => openUrl(licenseUrl)}
            />
          ))}
        </SettingsGroup>
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 8 },
  icon: {
    width: 76,
    height: 76,
    marginBottom: 10,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    borderRadius: 17,
  },
  notice: { gap: 4, padding: 14, borderRadius: radii.card, backgroundColor: colors.bannerFill },
});
