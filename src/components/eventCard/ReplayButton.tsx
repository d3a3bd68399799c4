import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function ReplayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('event');
  return <Button icon={faPlay} label={t('replay')} onPress={onPress} />;
}
