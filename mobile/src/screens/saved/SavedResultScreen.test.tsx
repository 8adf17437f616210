import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../test-support/fake-services';
import { renderApp } from '../../../test-support/render-app';
import { createSavedResult, toStoredValues } from '../../../test-support/saved-result-fixtures';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import type { SavedResult } from '../../store/saved-result';

const DECEMBER = {
  pack: { ...BUNDLED_PACK, version: '2026.11.01.01', effectiveDate: '2026-11-01' },
  today: '2026-12-18',
};
const CURRENT_INVOICE = createSavedResult('vat', { amount: '1000' });
const OLD_INVOICE = createSavedResult(
  'vat',
  { amount: '1000' },
  { label: 'Cement invoice', environment: DECEMBER },
);
const CONVERSION: SavedResult = {
  ...CURRENT_INVOICE,
  toolId: 'exchange-rates',
  inputs: { currency: 'USD', direction: 'to-kwacha', amount: '100' },
};

async function renderSnapshot(savedResult: SavedResult, services = createFakeServices()) {
  services.storage.seedValues(toStoredValues([savedResult]));
  const params = { savedResultId: savedResult.id };
  await renderApp({ services, route: { name: 'SavedResult', params } });
  await screen.findByTestId('result-card');
  return services;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('a snapshot', () => {
  it('shows the stored figures and marks them as older', async () => {
    await renderSnapshot(OLD_INVOICE);
    expect(screen.getByTestId('result-card')).toHaveTextContent(/K160\.00/);
    expect(screen.getByText('Calculated with older rates')).toBeOnTheScreen();
  });

  it('has no mark when it was calculated with the active pack', async () => {
    await renderSnapshot(CURRENT_INVOICE);
    expect(screen.queryByText('Calculated with older rates')).toBeNull();
  });

  it('still reads for an unknown tool, without Recalculate', async () => {
    await renderSnapshot({ ...OLD_INVOICE, toolId: 'retired-tool' });
    expect(screen.getByTestId('result-card')).toHaveTextContent(/K160\.00/);
    expect(screen.queryByText('Recalculate with current rates')).toBeNull();
  });

  it('shares its label, its figures and the date of its own pack', async () => {
    const { share } = await renderSnapshot(OLD_INVOICE);
    await pressButton('Share');
    expect(share.sharedTexts).toEqual([
      expect.stringMatching(/^Cement invoice\n[^]*K160\.00[^]*2026-11-01/),
    ]);
  });

  it('is deleted by its button', async () => {
    const { storage } = await renderSnapshot(OLD_INVOICE);
    await pressButton('Delete result');
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(storage.entries.has(`saved-results/${OLD_INVOICE.id}`)).toBe(false);
    expect(screen.queryByText('Cement invoice')).toBeNull();
  });
});

describe('Recalculate with current rates', () => {
  it('shows each changed line and leaves the stored result as it was', async () => {
    const { storage } = await renderSnapshot(OLD_INVOICE);
    const entriesBefore = new Map(storage.entries);
    await pressButton('Recalculate with current rates');
    expect(screen.getByLabelText(/K160\.00 to K165\.00$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/K1,160\.00 to K1,165\.00$/)).toBeOnTheScreen();
    expect(storage.entries).toEqual(entriesBefore);
  });

  it('says so when nothing has changed', async () => {
    await renderSnapshot(CURRENT_INVOICE);
    await pressButton('Recalculate with current rates');
    expect(screen.getByText(/^Nothing has changed/)).toBeOnTheScreen();
  });

  it('opens the calculator with the saved inputs', async () => {
    await renderSnapshot(OLD_INVOICE);
    await pressButton('Recalculate with current rates');
    await pressButton('Open in calculator');
    expect(await screen.findByDisplayValue(/^1,?000/)).toBeOnTheScreen();
  });

  it('names the reason when the inputs no longer give a result', async () => {
    await renderSnapshot({ ...OLD_INVOICE, toolId: 'mobile-money', inputs: { amount: '900000' } });
    await pressButton('Recalculate with current rates');
    expect(screen.getByText(/Above provider limit/)).toBeOnTheScreen();
  });

  it('converts a saved currency amount at the latest rate', async () => {
    const services = createFakeServices();
    const body = {
      date: '2027-01-11',
      fetchedAt: '2027-01-11T07:00:00Z',
      rates: { USD: 0.05 },
      rateDates: { USD: '2027-01-11' },
      previousRates: {},
    };
    services.feed.setReply('/fx/latest', { body });
    await renderSnapshot(CONVERSION, services);
    await pressButton('Recalculate with current rates');
    expect(screen.getAllByText('K2,000.00')).not.toHaveLength(0);
  });

  it('asks to connect for a saved conversion without cached rates', async () => {
    await renderSnapshot(CONVERSION, createFakeServices({ isOnline: false }));
    await pressButton('Recalculate with current rates');
    expect(screen.getByText('Connect to load rates')).toBeOnTheScreen();
  });
});
