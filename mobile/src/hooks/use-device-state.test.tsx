import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { createFakeServices } from '../../test-support/fake-services';
import { ServicesContext } from '../services/services-context';
import { selectToday } from '../store/device-slice';
import { createAppStore } from '../store/store';
import { useDeviceState } from './use-device-state';

function renderDeviceState(now: Date) {
  const services = createFakeServices({ now });
  const store = createAppStore(services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  renderHook(useDeviceState, { wrapper });
  return { clock: services.clock, getToday: () => selectToday(store.getState()) };
}

describe('useDeviceState', () => {
  it('advances the date at midnight', () => {
    const { clock, getToday } = renderDeviceState(new Date(2097, 11, 31, 23, 59, 50));
    clock.setNow(new Date(2098, 0, 1));
    act(() => jest.advanceTimersByTime(10_000));
    expect(getToday()).toBe('2098-01-01');
  });

  it('refreshes the date on returning to the foreground', () => {
    const { clock, getToday } = renderDeviceState(new Date(2098, 0, 1, 12));
    clock.advanceHours(48);
    act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));
    expect(getToday()).toBe('2098-01-03');
  });
});
