import { useEffect, useState } from 'react';

const KEYBOARD_HEIGHT = 260;
/** Lets the tap that removed the focus finish before the layout changes under it. */
const HIDE_DELAY_MS = 150;
const KEY_LABELS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', '⌫'];

function createKeypadElement(): HTMLElement {
  const keypad = document.createElement('div');
  keypad.ariaHidden = 'true';
  keypad.style.cssText = `position: fixed; inset: auto 0 0; box-sizing: border-box;
    height: ${KEYBOARD_HEIGHT}px; padding: 6px 6px 24px; display: grid; gap: 6px;
    grid-template-columns: repeat(3, 1fr); font: 22px sans-serif; color-scheme: light dark;
    color: CanvasText; background: light-dark(#d5d8dc, #2b2d2f)`;
  for (const label of KEY_LABELS) {
    const key = document.createElement('div');
    key.textContent = label;
    key.style.cssText =
      'display: grid; place-items: center; border-radius: 6px; background: Canvas';
    keypad.append(key);
  }
  // A press on a system keyboard does not move the focus.
  keypad.addEventListener('mousedown', (event) => event.preventDefault());
  return keypad;
}

function isTextInputFocused(): boolean {
  const element = document.activeElement;
  return element instanceof HTMLInputElement && !['checkbox', 'date'].includes(element.type);
}

/** Shrinks the page, as KeyboardAvoidingView does on a phone. Returns the inverse operation. */
function showKeypad(): () => void {
  const keypad = createKeypadElement();
  document.documentElement.append(keypad);
  // The transform makes the body the containing block of modals, so they shrink too.
  document.body.style.cssText = `height: calc(100% - ${KEYBOARD_HEIGHT}px); transform: scale(1)`;
  return () => {
    keypad.remove();
    document.body.style.cssText = '';
  };
}

/** If `isEnabled`, draws an inert keypad while a text input has focus. Returns its visibility. */
export function useOnScreenKeyboard(isEnabled: boolean): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    const updateVisibility = (): void => setIsVisible(isEnabled && isTextInputFocused());
    const { signal } = controller;
    document.addEventListener('focusin', updateVisibility, { signal });
    document.addEventListener('focusout', () => setTimeout(updateVisibility, HIDE_DELAY_MS), {
      signal,
    });
    return () => controller.abort();
  }, [isEnabled]);
  useEffect(() => (isVisible ? showKeypad() : undefined), [isVisible]);
  return isVisible;
}
