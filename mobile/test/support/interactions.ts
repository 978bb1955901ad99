import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Reports the end of the closing animation, which the Jest preset's Modal never does. */
export function finishClosingSheets(): void {
  act(() => screen.UNSAFE_getAllByType(Modal).forEach((modal) => modal.props.onDismiss?.()));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
