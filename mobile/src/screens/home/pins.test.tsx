import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { createFakeServices } from '../../../test-support/fake-services';
import { renderApp } from '../../../test-support/render-app';
import { encodeEnvelope } from '../../services/storage-envelope';

const EMPTY_TEXT = 'Pin tools with the ☆ on any calculator';
const PAYE_ROUTE = { name: 'Calculator', params: { toolId: 'paye' } };

async function renderHomeWithPins(toolIds) {
  const services = createFakeServices({ isOnline: false });
  await services.storage.setItem('pins', encodeEnvelope(toolIds));
  return renderApp({ services });
}

function getPinnedIds() {
  return screen.queryAllByTestId(/^pin-/).map((tile) => tile.props.testID.replace('pin-', ''));
}

function getGridProps() {
  return screen.UNSAFE_root.find(({ props }) => props.onDragEnd && props.renderItem).props;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function performAction(toolId, actionName) {
  const tile = screen.getByTestId(`pin-${toolId}`);
  await act(async () => fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Jest has no layout, so this calls the grid's callbacks. The browser flow performs a real drag. */
async function dragPin(fromIndex, toIndex) {
  const { data, onDragStart, onDragEnd, onActiveItemDropped } = getGridProps();
  const reordered = [...data];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  await act(async () => {
    onDragStart();
    onDragEnd({ data: reordered, fromIndex, toIndex });
    onActiveItemDropped();
  });
}

// The grid tracks its scroll view by native tag, which React Native's mock does not have.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

test('a fresh install says how to pin', async () => {
  await renderApp();
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('acceptance 5: a tool pinned from its screen is on Home, also after a restart', async () => {
  const app = await renderApp({ route: PAYE_ROUTE });
  await pressButton('Pin to Home');
  await pressButton('Back');
  expect(getPinnedIds()).toEqual(['paye']);

  await app.restart();
  expect(getPinnedIds()).toEqual(['paye']);
});

test('acceptance 6: the order after a drag survives a restart', async () => {
  const app = await renderHomeWithPins(['paye', 'vat']);
  await dragPin(1, 0);
  await app.restart();
  expect(getPinnedIds()).toEqual(['vat', 'paye']);
});

test('a tile opens its tool, whose star unpins it', async () => {
  await renderHomeWithPins(['vat']);
  fireEvent.press(screen.getByTestId('pin-vat'));
  await pressButton('Unpin from Home');
  await pressButton('Back');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test('releasing a dragged tile does not open its tool', async () => {
  await renderHomeWithPins(['paye', 'vat']);
  act(() => getGridProps().onDragStart());
  fireEvent.press(screen.getByTestId('pin-vat'));
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('an accessibility action reorders pins', async () => {
  const app = await renderHomeWithPins(['paye', 'vat', 'napsa']);
  await performAction('paye', 'moveLater');
  await app.restart();
  expect(getPinnedIds()).toEqual(['vat', 'paye', 'napsa']);
});

test('the Edit sheet reorders pins with buttons', async () => {
  await renderHomeWithPins(['paye', 'vat']);
  await pressButton('Edit pins');
  await pressButton('Move VAT earlier');
  await pressButton('Close');
  expect(getPinnedIds()).toEqual(['vat', 'paye']);
});

test('Undo returns a removed pin to its position', async () => {
  await renderHomeWithPins(['paye', 'vat', 'napsa']);
  await performAction('vat', 'remove');
  expect(getPinnedIds()).toEqual(['paye', 'napsa']);

  await pressButton('Undo');
  expect(getPinnedIds()).toEqual(['paye', 'vat', 'napsa']);
});

test('a pin of an unknown tool is not shown', async () => {
  await renderHomeWithPins(['removed-tool', 'vat']);
  expect(getPinnedIds()).toEqual(['vat']);
});

test('a pin that cannot be stored is reported and not kept', async () => {
  const app = await renderApp({ route: PAYE_ROUTE });
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('I/O error'));
  await pressButton('Pin to Home');
  expect(await screen.findByText('Your pins could not be saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pin to Home' })).toBeOnTheScreen();
});
