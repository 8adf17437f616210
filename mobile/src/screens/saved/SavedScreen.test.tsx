import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../../../test-support/fake-services';
import { renderApp } from '../../../test-support/render-app';
import { createSavedResult, toStoredValues } from '../../../test-support/saved-result-fixtures';
import type { SavedResult } from '../../store/saved-result';

const INVOICE = createSavedResult('vat', { amount: '1000' }, { label: 'Cement invoice' });
const FULL_SWIPE = -400;

function renderSaved(savedResults: SavedResult[], services = createFakeServices()) {
  services.storage.seedValues(toStoredValues(savedResults));
  return renderApp({ services, route: { name: 'Saved' } });
}

async function swipeRow(translationX: number, endState: State = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]);
  });
}

function pressButton(name: string | RegExp) {
  return screen.findByRole('button', { name }).then((button) => userEvent.press(button));
}

describe('the Saved tab', () => {
  it('acceptance check 7: lists a saved result and returns to empty after a swipe', async () => {
    const app = await renderApp({
      route: { name: 'Calculator', params: { toolId: 'paye', inputs: { grossPay: '40000' } } },
    });
    await pressButton('Save');
    fireEvent.changeText(await screen.findByLabelText('Label (optional)'), 'March payslip');
    await pressButton('Save result');
    await screen.findByText('Result saved');
    await pressButton('Back');
    await userEvent.press(screen.getByTestId('tab-Saved'));
    expect(await screen.findByText('March payslip')).toBeOnTheScreen();

    await swipeRow(FULL_SWIPE);
    expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
    expect(screen.queryByText('March payslip')).toBeNull();

    await app.restart({ name: 'Saved' });
    expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
  });

  it('groups results by month, newest first', async () => {
    await renderSaved([
      { ...INVOICE, id: 'older', label: 'Older', savedOn: '2026-12-18' },
      INVOICE,
    ]);
    await screen.findByText('Older');
    const texts = screen.getAllByText(/^(\w+ 20\d\d|Older|Cement invoice)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'January 2027',
      'Cement invoice',
      'December 2026',
      'Older',
    ]);
  });

  it('reveals a Delete button on a short swipe', async () => {
    await renderSaved([INVOICE]);
    await screen.findByText('Cement invoice');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    await swipeRow(-80);
    await pressButton('Delete');
    expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
  });

  it('deletes nothing when the system cancels a swipe', async () => {
    const { services } = await renderSaved([INVOICE]);
    await screen.findByText('Cement invoice');
    await swipeRow(FULL_SWIPE, State.CANCELLED);
    expect(services.storage.entries.has(`saved-results/${INVOICE.id}`)).toBe(true);
  });

  it('deletes through the accessibility action and restores through Undo', async () => {
    const app = await renderSaved([INVOICE]);
    const row = await screen.findByRole('button', { name: /^Cement invoice, VAT/ });
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await screen.findByText('No saved results yet');
    await pressButton('Undo');
    await screen.findByText('Cement invoice');
    await app.restart({ name: 'Saved' });
    expect(await screen.findByText('Cement invoice')).toBeOnTheScreen();
  });

  it('keeps the row and says so when deleting fails', async () => {
    const { services } = await renderSaved([INVOICE]);
    await screen.findByText('Cement invoice');
    services.storage.failOperations('remove');
    await swipeRow(FULL_SWIPE);
    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Cement invoice')).toBeOnTheScreen();
  });

  it('offers a retry instead of the empty state when the read fails', async () => {
    const services = createFakeServices();
    services.storage.failOperations('list');
    await renderSaved([INVOICE], services);
    await screen.findByText('Your saved results could not be read');
    services.storage.intercept = null;
    await pressButton('Try again');
    expect(await screen.findByText('Cement invoice')).toBeOnTheScreen();
  });

  it('lists the others beside a notice when one result is corrupt', async () => {
    const services = createFakeServices();
    services.storage.entries.set('saved-results/corrupt', '{');
    await renderSaved([INVOICE], services);
    expect(await screen.findByText('Cement invoice')).toBeOnTheScreen();
    expect(screen.getByText(/^1 saved result could not be read/)).toBeOnTheScreen();
  });

  it('deletes an unreadable result only after a confirmation', async () => {
    const services = createFakeServices();
    services.storage.entries.set('saved-results/corrupt', '{');
    await renderSaved([], services);

    await pressButton('Delete it');
    expect(services.storage.entries.has('saved-results/corrupt')).toBe(true);

    await pressButton('Delete for good');
    expect(await screen.findByText('No saved results yet')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000', async () => {
    await renderSaved(Array.from({ length: 1000 }, (_, index) => ({ ...INVOICE, id: `${index}` })));
    expect((await screen.findAllByText('Cement invoice')).length).toBeLessThan(30);
  });
});
