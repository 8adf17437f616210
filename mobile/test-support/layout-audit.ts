import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { getVisibleText } from './control-audit';

function findHostParent({ parent }: ReactTestInstance): ReactTestInstance | null {
  return parent === null || typeof parent.type === 'string' ? parent : findHostParent(parent);
}

function canOverflowRow(text: ReactTestInstance): boolean {
  const style = StyleSheet.flatten(text.props.style) ?? {};
  const parentStyle = StyleSheet.flatten(findHostParent(text)?.props.style) ?? {};
  const isInRow = parentStyle.flexDirection === 'row' && parentStyle.flexWrap !== 'wrap';
  return isInRow && !style.flex && !style.flexShrink;
}

/** Lists the phrases that wrap in a browser but overflow on a phone, where `flexShrink` is 0. */
export function listUnshrinkablePhrases(): string[] {
  return screen.UNSAFE_root.findAll(
    (element) => String(element.type) === 'Text' && canOverflowRow(element),
  )
    .map(getVisibleText)
    .filter((text) => text.trim().includes(' '));
}
