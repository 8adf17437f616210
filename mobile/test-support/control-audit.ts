import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const CHECKABLE_ROLES = ['radio', 'switch', 'checkbox'];

function isHostElement({ type }: ReactTestInstance): boolean {
  return typeof type === 'string';
}

function isTextInput({ type }: ReactTestInstance): boolean {
  return String(type) === 'TextInput';
}

/** `onClick` marks a `Pressable`. One that is not accessible only enlarges another target. */
function isControl(element: ReactTestInstance): boolean {
  const { accessible, onClick, onPress, onAccessibilityAction } = element.props;
  const isInteractive =
    isTextInput(element) || Boolean(onClick ?? onPress ?? onAccessibilityAction);
  return (
    isHostElement(element) &&
    isInteractive &&
    accessible !== false &&
    !isHiddenFromAccessibility(element)
  );
}

export function getVisibleText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : node.children.map(getVisibleText).join('');
}

/** VoiceOver treats an `accessible` view as one element and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }: ReactTestInstance): boolean {
  if (!parent) return false;
  const isGroup = String(parent.type) === 'View' && parent.props.accessible === true;
  return isGroup || hasAccessibleAncestor(parent);
}

function listViolations(control: ReactTestInstance): string[] {
  const { props } = control;
  const role = props.role ?? props.accessibilityRole;
  const name = props['aria-label'] ?? props.accessibilityLabel ?? getVisibleText(control);
  const checkedState = props['aria-checked'] ?? props.accessibilityState?.checked;
  const violations = [
    !role && !isTextInput(control) && 'has no role',
    !/\w/.test(name) && 'has no name',
    CHECKABLE_ROLES.includes(role) && checkedState === undefined && 'has no checked state',
    hasAccessibleAncestor(control) && 'is inside an accessible view',
  ];
  return violations.flatMap((violation) => (violation ? `${role} "${name}" ${violation}` : []));
}

/** Describes each rendered control that a screen reader cannot reach or identify. */
export function listControlViolations(): string[] {
  const controls = screen.UNSAFE_root.findAll(isControl);
  return controls.length === 0 ? ['the screen has no control'] : controls.flatMap(listViolations);
}
