/** Only Android has a back button: see use-hardware-back.android.ts. */
export const useHardwareBack = (_onBack: (() => void) | null): void => undefined;
