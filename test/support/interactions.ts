import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import type { FakeServer } from './FakeServer';

// Each query that starts from another one's result takes a further turn.
const EVENT_LOOP_TURN_COUNT = 5;

/** Lets the local queries and the sync that an action has started finish. */
export async function flushLocalData() {
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

/** Presses the last match in the topmost sheet or dialog, or else the last match on the screen. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const matches = await screen.findAllByRole(role, { name });
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  const modalMatches = modal ? within(modal).queryAllByRole(role, { name }) : [];
  fireEvent.press(modalMatches.at(-1) ?? matches.at(-1));
  await flushLocalData();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushLocalData();
}

/** Takes each field's text under its label. */
export function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export function listButtonNames(names: string[]) {
  return names.filter((name) => screen.queryAllByRole('button', { name }).length > 0);
}

/** The type and payload of each mutation that the server has applied. */
export function listAppliedDrafts(server: FakeServer) {
  return server.mutations.map(({ type, payload }) => ({ type, payload }));
}
