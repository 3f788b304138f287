import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Takes each field's text under its label. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses a button of the topmost sheet or dialog, or of the screen when none is open. */
export async function pressButton(name: string | RegExp) {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  const button = await (modal ? within(modal) : screen).findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
