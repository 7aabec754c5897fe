import type { StoreApi } from 'zustand';

import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';

import { showToast } from './toast';

const WRITE_DELAY_MS = 300;

/**
 * Writes the selected part of `store` under `key` shortly after it changes, so that a drag costs few writes.
 * A pending write runs at once when the app leaves the foreground or the subscription ends.
 */
export const persistPreference = <State>(
  { preferenceRepository, device }: Pick<Services, 'preferenceRepository' | 'device'>,
  key: string,
  store: StoreApi<State>,
  selectValue: (state: State) => unknown = (state) => state,
): Unsubscribe => {
  // The value that storage holds once the queued writes have run. It is null after a failed write.
  let queuedJson: string | null = JSON.stringify(selectValue(store.getState()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = (): void => {
    clearTimeout(timer);
    timer = undefined;
    const value = selectValue(store.getState());
    const json = JSON.stringify(value);
    if (json === queuedJson) return;
    queuedJson = json;
    preferenceRepository.writePreference(key, value).catch(() => {
      queuedJson = null;
      showToast({
        kind: 'error',
        title: t('common.failure.saveTitle'),
        message: t('common.failure.saveMessage'),
      });
    });
  };

  const unsubscribeFromStore = store.subscribe(() => (timer ??= setTimeout(flush, WRITE_DELAY_MS)));
  const unsubscribeFromForeground = device.subscribeToForeground(flush);
  return () => {
    unsubscribeFromStore();
    unsubscribeFromForeground();
    flush();
  };
};
