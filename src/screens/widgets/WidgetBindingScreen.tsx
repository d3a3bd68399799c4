import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';

import type { ScreenProps } from '../screenProps';
import { TheaterPicker } from './TheaterPicker';
import { useWidgetChange } from './useWidgetChange';

/** Opens when the placeholder of a placed Android map widget is tapped. */
export function WidgetBindingScreen({
  navigation,
  route,
}: ScreenProps<'WidgetBinding'>): ReactNode {
  const { widgets } = useServices();
  const { widgetId } = route.params;
  const { hasFailed, submitChange } = useWidgetChange(() => navigation.popTo('Widgets'));
  return (
    <TheaterPicker
      hasFailed={hasFailed}
      onSelect={(frontId) => submitChange(() => widgets.bindWidget(widgetId, frontId))}
      onBack={navigation.goBack}
    />
  );
}
