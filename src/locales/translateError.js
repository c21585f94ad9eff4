import { i18n } from './i18n';

/** Returns the text of a `{ code, ...parameters }` validation error, or undefined without one. */
export function translateError(error) {
  return error ? i18n.t(`validation.${error.code}`, error) : undefined;
}
