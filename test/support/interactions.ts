import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServer } from './FakeServer';

// Each query that starts from another one's result takes a further turn.
const EVENT_LOOP_TURN_COUNT = 5;

/** Lets the local queries and the sync that an action has started finish. */
export async function flushLocalData() {
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushLocalData();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushLocalData();
}

export function listButtonNames(names: string[]) {
  return names.filter((name) => screen.queryAllByRole('button', { name }).length > 0);
}

/** The type and payload of each mutation that the server has applied. */
export function listAppliedDrafts(server: FakeServer) {
  return server.mutations.map(({ type, payload }) => ({ type, payload }));
}
