// Hermes may lack Intl.PluralRules, which i18next reads when it initializes.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import alerts from './en/alerts.json';
import app from './en/app.json';
import event from './en/event.json';
import feed from './en/feed.json';
import globe from './en/globe.json';
import search from './en/search.json';
import settings from './en/settings.json';
import theaters from './en/theaters.json';
import widgets from './en/widgets.json';

const english = { alerts, app, event, feed, globe, search, settings, theaters, widgets };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'app',
  resources: { en: english },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
