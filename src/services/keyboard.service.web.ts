import type { KeyboardService } from './key-press';

const isShortcutCandidate = ({ altKey, ctrlKey, metaKey, target }: KeyboardEvent): boolean => {
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  return !(altKey || ctrlKey || metaKey || isTyping || document.querySelector('[aria-modal="true"]'));
};

export const createKeyboardService = (): KeyboardService | null => ({
  subscribe: (listener) => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (!isShortcutCandidate(event) || !listener({ key: event.key, isShiftDown: event.shiftKey })) return;
      event.preventDefault();
      event.stopPropagation();
    };
    // Captured, because a focused map would otherwise pan on the arrow keys.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  },
});
