import type { InitialState } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import type { RootStackParamList, TabParamList } from '../src/navigation/routes';
import { createFakeServices, type FakeServices } from './fake-services';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];
type TabRoute = { name: keyof TabParamList };
/** A tab, or a stack screen that opens above the Home tab. */
type Route = StackRoute | TabRoute;

interface RenderedApp {
  services: FakeServices;
  /** Unmounts the app and launches it again on the same services, and so on the same storage. */
  restart(route?: Route): Promise<void>;
}

const TAB_NAMES: readonly string[] = ['Home', 'Markets', 'Saved', 'Learn', 'About'];

/** Launches the whole app on fake services and waits for its first screen. */
export async function renderApp({
  services = createFakeServices(),
  route,
}: { services?: FakeServices; route?: Route } = {}): Promise<RenderedApp> {
  await launchApp(services, route);
  return {
    services,
    async restart(nextRoute) {
      screen.unmount();
      await launchApp(services, nextRoute);
    },
  };
}

async function launchApp(services: FakeServices, route: Route | undefined): Promise<void> {
  render(<App services={services} initialNavigationState={route && createInitialState(route)} />);
  await waitFor(() => expect(screen.queryAllByText(/./).length).toBeGreaterThan(0));
  await act(() => Promise.resolve());
}

function createInitialState(route: Route): InitialState {
  return TAB_NAMES.includes(route.name)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { index: 1, routes: [{ name: 'Tabs' }, route] };
}
