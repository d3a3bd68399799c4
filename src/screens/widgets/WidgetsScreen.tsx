import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsLinkRow } from '@/components/ui/SettingsRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { FRONT_NAMES } from '@/constants/vocabulary';
import { useFeed } from '@/hooks/useFeed';
import { usePersistedState } from '@/hooks/usePersistedState';
import { useServices } from '@/hooks/useServices';
import { FRONT_IDS } from '@/models/api';

import type { ScreenProps } from '../screenProps';
import { useWidgetContext } from './useWidgetContext';
import { WidgetInstructions } from './WidgetInstructions';
import { FeedPreview, MapPreviews, TickerPreview } from './WidgetPreviews';
import { WidgetSection } from './WidgetSection';

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>): ReactNode {
  const { t } = useTranslation(['widgets', 'app', 'feed']);
  const { widgets } = useServices();
  const { status, state: configs, retryLoad } = usePersistedState(widgets.configs);
  const { feed, hasFailed, refreshFeed } = useFeed();
  const context = useWidgetContext(configs);

  return (
    <>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      {!feed && hasFailed && (
        <Banner
          icon={faTriangleExclamation}
          message={t('feed:failed')}
          action={{ label: t('app:tryAgain'), onPress: refreshFeed }}
        />
      )}
      <ScrollPage>
        {status === 'error' && (
          <StatusMessage
            icon={faTriangleExclamation}
            title={t('loadFailed')}
            description={t('loadFailedHint')}
            action={{ label: t('app:tryAgain'), onPress: retryLoad }}
          />
        )}
        {status === 'success' && (
          <>
            <WidgetSection kind="map" preview={<MapPreviews context={context} />}>
              {configs.length > 0 && (
                <SettingsGroup>
                  {configs.map(({ id, frontId }) => (
                    <SettingsLinkRow
                      key={id}
                      label={FRONT_NAMES[frontId]}
                      value={t('edit')}
                      onPress={() => navigation.navigate('WidgetTheater', { configId: id })}
                    />
                  ))}
                </SettingsGroup>
              )}
              {configs.length < FRONT_IDS.length && (
                <Button
                  variant={configs.length === 0 ? 'primary' : 'secondary'}
                  icon={faPlus}
                  label={t('add')}
                  onPress={() => navigation.navigate('WidgetTheater', {})}
                />
              )}
            </WidgetSection>
            <WidgetSection kind="feed" preview={<FeedPreview context={context} />} />
            <WidgetSection kind="ticker" preview={<TickerPreview context={context} />} />
            <WidgetInstructions />
          </>
        )}
      </ScrollPage>
    </>
  );
}
