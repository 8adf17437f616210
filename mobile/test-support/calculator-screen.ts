import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { RawInputs } from '../src/calculators/engine/fields';
import { createFakeServices, type FakeServices } from './fake-services';
import { renderApp } from './render-app';

const FRAMES_DURATION_MS = 50;

/** Launches the app on a calculator. The device is offline unless `services` says otherwise. */
export async function openCalculator(
  toolId: string,
  inputs?: RawInputs,
  services: FakeServices = createFakeServices({ isOnline: false }),
): Promise<FakeServices> {
  await renderApp({ services, route: { name: 'Calculator', params: { toolId, inputs } } });
  return services;
}

export function getInput(label: string | RegExp): ReactTestInstance {
  return screen.getByLabelText(label);
}

/** Focuses a field and gives it each of `texts` in turn, as consecutive keystrokes do. */
export function typeInto(label: string | RegExp, ...texts: string[]): void {
  fireEvent(getInput(label), 'focus');
  texts.forEach((text) => fireEvent.changeText(getInput(label), text));
}

/** Runs the frames after which the breakdown follows the result card. */
export function advanceFrames(): void {
  act(() => jest.advanceTimersByTime(FRAMES_DURATION_MS));
}

export function blurInput(label: string | RegExp): void {
  fireEvent(getInput(label), 'blur');
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function chooseOption(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

/** Returns null while there is no result. */
export function queryResultCard(): ReactTestInstance | null {
  return screen.queryByTestId('result-card');
}
