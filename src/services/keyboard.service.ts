import type { KeyboardService } from './key-press';

/** React Native reports no hardware key presses. See keyboard.service.web.ts. */
export const createKeyboardService = (): KeyboardService | null => null;
