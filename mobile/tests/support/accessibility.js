import { screen } from '@testing-library/react-native';

// The platform gives these native views their role.
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isUnnamedControl({ type, props }) {
  if (typeof type !== 'string') return false;
  const hasLabel = Boolean(props.accessibilityLabel ?? props['aria-label']);
  if (INPUT_TYPES.includes(type)) return !hasLabel;
  // Pressable, the Touchable components and a Text with onPress give their host view one of these.
  const isPressable = (type === 'View' && props.onClick) || (type === 'Text' && props.onPress);
  return Boolean(isPressable) && !(hasLabel && (props.role ?? props.accessibilityRole));
}

function describeControl(control) {
  const texts = control.findAllByType('Text').map((text) => text.props.children);
  return `${control.type}: ${texts.join(' ')}`;
}

/** Describes each control on screen that lacks a role or a label. */
export function listUnnamedControls() {
  if (screen.isDetached || screen.toJSON() === null) return [];
  return screen.UNSAFE_root.findAll(isUnnamedControl).map(describeControl);
}
