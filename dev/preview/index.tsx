import '@expo/metro-runtime';

import type { InitialState } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { useMemo, type ReactElement } from 'react';

import { App } from '../../mobile/src/App';
import { DeviceOverridesContext } from '../../mobile/src/design-system/device-metrics';
import { createBrowserServices } from './browser-services';
import { useOnScreenKeyboard } from './on-screen-keyboard';
import { parsePreviewOptions, type PreviewRoute } from './preview-options';

const TAB_NAMES = ['Home', 'Markets', 'Saved', 'Learn', 'About'];

function createNavigationState(route: PreviewRoute): InitialState {
  return TAB_NAMES.includes(route.name)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}

const options = parsePreviewOptions(window.location.search);
const services = createBrowserServices(options);
const navigationState = options.route && createNavigationState(options.route);

function Preview(): ReactElement {
  const isKeyboardVisible = useOnScreenKeyboard(options.hasKeyboard === true);
  const deviceOverrides = useMemo(
    () => ({ fontScale: options.fontScale, isKeyboardVisible }),
    [isKeyboardVisible],
  );
  return (
    <DeviceOverridesContext value={deviceOverrides}>
      <App services={services} initialNavigationState={navigationState} />
    </DeviceOverridesContext>
  );
}

registerRootComponent(Preview);
