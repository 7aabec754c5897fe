import type { Unsubscribe } from './device.service';

export interface KeyPress {
  /** The DOM `key` value, such as "ArrowLeft". */
  key: string;
  isShiftDown: boolean;
}

export interface KeyboardService {
  /** Reports presses outside text fields and dialogs. `listener` returns true to consume a press. */
  subscribe: (listener: (keyPress: KeyPress) => boolean) => Unsubscribe;
}
