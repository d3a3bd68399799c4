import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import { isWebUrl } from '@/models/links';

import { useServices } from './useServices';

/** Returns a function that opens an HTTP(S) URL in the in-app browser and refuses any other. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { openBrowser } = useServices();
  return (url) => {
    const showFailure = (): void => Alert.alert(t('linkFailed'), url);
    if (isWebUrl(url)) openBrowser(url).catch(showFailure);
    else showFailure();
  };
}
