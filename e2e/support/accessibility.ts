import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** The host components whose role the platform supplies. */
const implicitRoles: Record<string, string> = {
  TextInput: 'textbox',
  RCTSwitch: 'switch',
  AndroidSwitch: 'switch',
};

const pressHandlerNames = ['onPress', 'onLongPress', 'onClick', 'onResponderRelease'];

function findHostElements(predicate: (element: ReactTestInstance) => boolean) {
  return screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && predicate(element),
  );
}

function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

function isControl({ type, props }: ReactTestInstance) {
  return String(type) in implicitRoles || pressHandlerNames.some((name) => props[name]);
}

/** Lists the rendered elements that take a press or input and that a screen reader reaches. */
export function listControls() {
  return findHostElements(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  ).map((element) => {
    const { props } = element;
    const type = String(element.type);
    const text = getTextContent(element);
    return {
      text,
      role: props.role ?? props.accessibilityRole ?? implicitRoles[type],
      // An inline link is named by its text.
      label: props['aria-label'] ?? props.accessibilityLabel ?? (type === 'Text' ? text : ''),
    };
  });
}

/** Lists the rendered texts and text inputs. */
export function listTexts() {
  return findHostElements(({ type }) => ['Text', 'TextInput'].includes(String(type))).map(
    (element) => ({
      text: getTextContent(element),
      fontFamily: StyleSheet.flatten(element.props.style)?.fontFamily,
    }),
  );
}
