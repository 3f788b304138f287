import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SignInRequest } from '../../src/api/auth/auth.api';
import { listAllEntries } from '../../src/storage/mutationQueue';
import { ServerProcess } from '../support/ServerProcess';
import { chooseDrafts, type ActionContext } from './actions';
import { History } from './History';
import {
  checkDeviceEqualsServer,
  checkEveryActionIsAppliedOrShownRejected,
  checkEveryEntityExistsOnce,
  checkLastNoteWins,
  checkOrdersAreConsistent,
  fetchServerState,
} from './invariants';
import { Random } from './Random';
import { SimulatedDevice } from './SimulatedDevice';

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, -DAY_MS, 0, DAY_MS, -DAY_MS];
const MAX_ACTIONS_PER_TURN = 40;
const ROUNDS_PER_SERVER_KILL = 30;
const FIRST_SERVER_KILL_ROUND = 3;

interface SimulationOptions {
  seed: number;
  actionCount: number;
  /** One for each device. The first is an administrator's. */
  credentials: SignInRequest[];
}

/** One device's share of a round. The devices take their turns concurrently. */
async function runTurn(
  device: SimulatedDevice,
  business: Omit<ActionContext, 'random'>,
  isServerKilled: boolean,
): Promise<void> {
  const { random } = device.options;
  device.setConnected(random.nextBoolean(device.network.isConnected ? 0.8 : 0.35));
  if (random.nextBoolean(0.1)) await device.dismissRejections();
  if (random.nextBoolean(0.006) && !isServerKilled) await device.signOutAndIn();
  if (random.nextBoolean(0.15)) device.scheduleKill(random.nextInteger(1, 400));

  for (
    let remainingCount = random.nextInteger(0, MAX_ACTIONS_PER_TURN);
    remainingCount > 0;
    remainingCount--
  ) {
    if (!(await device.performAction((session) => chooseDrafts(session, { ...business, random })))) break;
    await sleep(random.nextInteger(0, 3));
  }
  await device.session.syncChanges();
  await device.restartIfKilled();
}

async function killAndRestartServer(server: ServerProcess, random: Random, history: History): Promise<void> {
  await sleep(random.nextInteger(20, 400));
  await server.kill();
  history.counts.serverKills++;
  await server.launch();
}

/** Ends the faults, and lets every device send its queue and then pull the others' changes. */
async function settleDevices(devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) {
    device.network.hasFaults = false;
    device.setConnected(true);
  }
  for (const device of [...devices, ...devices]) {
    // The first run may have started before the faults ended.
    await device.session.syncChanges();
    await device.session.syncChanges();
    await device.dismissRejections();
    assert.deepEqual(await device.session.database.read(listAllEntries), []);
  }
}

async function runSimulation({ seed, actionCount, credentials }: SimulationOptions): Promise<History> {
  const random = new Random(seed);
  const history = new History();
  // Short-lived access tokens make refreshes meet the faults too.
  const server = await ServerProcess.start({ ACCESS_TOKEN_LIFETIME_SECONDS: '20' });
  const devices = await Promise.all(
    credentials.map((deviceCredentials, index) =>
      SimulatedDevice.start({
        serverUrl: server.url,
        credentials: deviceCredentials,
        clockOffsetMs: CLOCK_OFFSETS_MS[index],
        random: random.createChild(),
        history,
      }),
    ),
  );
  const driverIds = devices
    .filter(({ session }) => session.user.role === 'field')
    .map(({ session }) => session.user.id);
  const { items: priceItems } = await devices[0].session.httpClient.request({ url: '/price-items' });
  const priceItem = priceItems.find(({ pricing }) => pricing === 'perM2');

  for (let round = 0; history.actions.length < actionCount; round++) {
    const isServerKilled = round % ROUNDS_PER_SERVER_KILL === FIRST_SERVER_KILL_ROUND;
    await Promise.all([
      ...devices.map((device) => runTurn(device, { driverIds, priceItem }, isServerKilled)),
      isServerKilled && killAndRestartServer(server, random, history),
    ]);
  }
  await settleDevices(devices);

  const serverState = await fetchServerState(devices[0].session.httpClient);
  await Promise.all(devices.map((device) => device.session.stop()));
  await server.kill();
  checkEveryActionIsAppliedOrShownRejected(history);
  checkEveryEntityExistsOnce(history, serverState);
  checkOrdersAreConsistent(serverState);
  checkLastNoteWins(history, serverState);
  for (const device of devices) await checkDeviceEqualsServer(device, serverState);
  assert.equal(
    history.counts.expiredSessions,
    0,
    `a fault signed a user out: ${JSON.stringify(history.counts)}`,
  );
  return history;
}

const options: SimulationOptions = JSON.parse(process.argv[2]);
void runSimulation(options).then(({ actions, shownRejectionIds, counts }) => {
  const summary = {
    seed: options.seed,
    actions: actions.length,
    rejected: shownRejectionIds.size,
    ...counts,
  };
  console.log(JSON.stringify(summary));
});
