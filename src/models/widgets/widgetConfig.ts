import * as z from 'zod';

import { zFrontId } from '../generated/zod.gen';

export const widgetConfigSchema = z.object({
  id: z.string(),
  kind: z.literal('map'),
  frontId: zFrontId,
  createdAt: z.iso.datetime(),
});

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

/** Binds a placed Android widget to a configuration. iOS stores its own, in the widget's intent. */
export const widgetBindingSchema = z.object({ widgetId: z.int(), configId: z.string() });

export type WidgetBinding = z.infer<typeof widgetBindingSchema>;
