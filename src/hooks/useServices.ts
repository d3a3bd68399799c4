import { type ComponentType, createContext, type Ref, use } from 'react';

import type { EventSceneProps } from '@/models/eventScene';
import type { Services } from '@/services/createServices';

export interface GlobeViewHandle {
  postMessage(text: string): void;
}

export interface GlobeViewProps {
  ref: Ref<GlobeViewHandle>;
  url: string;
  onMessage: (text: string) => void;
  onError: (reason: string) => void;
}

export interface TimeFieldProps {
  label: string;
  /** HH:MM */
  value: string;
  onChange: (value: string) => void;
}

/** Views that need native code. The entry point supplies them. */
export interface NativeViews {
  GlobeView: ComponentType<GlobeViewProps>;
  TimeField: ComponentType<TimeFieldProps>;
  /** The Mapbox map, or null in a build without an access token. */
  TileMap: ComponentType<EventSceneProps> | null;
}

export interface AppServices extends Services {
  views: NativeViews;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
