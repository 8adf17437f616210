import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const KEYBOARD_HEIGHT = 260;

export function emitKeyboardEvent(eventName: string): Promise<void> {
  const endCoordinates = { screenX: 0, screenY: 380, width: 360, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Emits the events of the platform, in its order. */
export async function setKeyboardVisible(isVisible: boolean): Promise<void> {
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await emitKeyboardEvent(`keyboard${phase}${isVisible ? 'Show' : 'Hide'}`);
  }
}
