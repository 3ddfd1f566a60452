import { isHiddenFromAccessibility, type within } from '@testing-library/react-native';

type Queries = ReturnType<typeof within>;
type Element = ReturnType<Queries['getByRole']>;

/** The platform gives these native views their role. */
const NATIVE_ROLES = {
  TextInput: 'textbox',
  RCTSwitch: 'switch',
  AndroidSwitch: 'switch',
  RNCSlider: 'slider',
};

/** `Pressable` and the touchables set `onClick` on their host view. A pressable `Text` keeps `onPress`. */
const ACTION_PROPS = ['onClick', 'onPress', 'onAccessibilityAction'];

function isControl({ type, props }: Element) {
  return typeof type === 'string' && (type in NATIVE_ROLES || ACTION_PROPS.some((name) => props[name]));
}

/** A pressable may stay out of the focus order when a control inside it offers its action, as in a photo bubble. */
function delegatesAction(element: Element) {
  return (
    element.props.accessible === false &&
    element.findAll((descendant) => descendant.props.onAccessibilityAction).length > 0
  );
}

/** Names the nearest ancestors, so that a failure says where the control is. */
function getComponentPath(element: Element) {
  const names = [];
  for (let ancestor = element.parent; ancestor && names.length < 6; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'function') names.unshift(ancestor.type.name);
  }
  return names.join(' > ');
}

function describeControl(element: Element) {
  const { props, type } = element;
  return {
    role: props.role ?? props.accessibilityRole ?? NATIVE_ROLES[String(type)],
    label: props['aria-label'] ?? props.accessibilityLabel,
    componentPath: getComponentPath(element),
  };
}

/** Omits what a screen reader cannot reach, such as the screens below the top one. */
export function listControls(root: Element) {
  return root
    .findAll(isControl)
    .filter((element) => !isHiddenFromAccessibility(element) && !delegatesAction(element))
    .map(describeControl);
}

export function listControlsWithoutRoleOrLabel(root: Element) {
  return listControls(root).filter(({ role, label }) => !role || role === 'none' || !label?.trim());
}
