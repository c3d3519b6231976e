import { screen } from '@testing-library/react-native';

/** Returns the accessibility labels that match `pattern`, in render order. */
export function listLabels(pattern: RegExp): string[] {
    return screen.queryAllByLabelText(pattern).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
