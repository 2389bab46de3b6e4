import { screen, waitFor } from '@testing-library/react-native';

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Lists the rendered texts that match `pattern`, in screen order. */
export function listMatchingTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
