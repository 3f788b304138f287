import { act, fireEvent, screen } from '@testing-library/react-native';

/** Takes each field's text under its label. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses the last button with this name, which is the one in the topmost dialog. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}
