import { I18n } from 'i18n-js';

import * as en from './en';

type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = KeyPath<typeof en>;

const i18n = new I18n({ en: { ...en } }, { locale: 'en' });

/** Returns the message with its %{placeholders} filled. A `count` value selects the plural form. */
export const t = (key: MessageKey, values?: Record<string, string | number>): string => i18n.t(key, values);
