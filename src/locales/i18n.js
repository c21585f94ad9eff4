import { createInstance } from 'i18next';
import common from './en/common.json';
import deadlines from './en/deadlines.json';
import help from './en/help.json';
import importing from './en/importing.json';
import log from './en/log.json';
import notifications from './en/notifications.json';
import projects from './en/projects.json';
import reports from './en/reports.json';
import review from './en/review.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import triggerWords from './en/triggerWords.json';
import validation from './en/validation.json';

/** A key starts with the name of its file, as in `log.title`. */
export const i18n = createInstance();

i18n.init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: {
      translation: {
        common,
        deadlines,
        help,
        importing,
        log,
        notifications,
        projects,
        reports,
        review,
        settings,
        sync,
        triggerWords,
        validation,
      },
    },
  },
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
