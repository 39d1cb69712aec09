import { createResendRequest } from '@snackbox/core/commands/resend';
import { getResultCode } from '../../support/api-results';
import type { Device } from '../environment/device';
import type { Random } from '../random';
import { COMMAND_GENERATORS, type CommandGenerator } from './command-generators';
import { readScreen } from './screen';

interface Action {
  readonly weight: number;
  readonly run: (device: Device, random: Random) => Promise<void>;
}

export async function submitGeneratedCommand(
  generator: CommandGenerator,
  device: Device,
  random: Random,
): Promise<void> {
  const candidates = generator.listCandidates(readScreen(device), random);
  if (candidates.length > 0) await device.submitCommand(random.pickItem(candidates));
}

async function resendBox(device: Device, random: Random): Promise<void> {
  const { confirmedBoxes, view } = readScreen(device);
  const candidates = confirmedBoxes
    .map((box) => ({ boxId: box.id, request: createResendRequest(box, view) }))
    .filter(({ request }) => request.recipients.length > 0);
  if (candidates.length === 0) return;
  const { boxId, request } = random.pickItem(candidates);
  await device.network.sendResend(boxId, request);
}

const ACTIONS: readonly Action[] = [
  ...Object.values(COMMAND_GENERATORS).map((generator): Action => ({
    weight: generator.weight,
    run: (device, random) => submitGeneratedCommand(generator, device, random),
  })),
  { weight: 12, run: resendBox },
  { weight: 3, run: (device) => device.dismissRejections() },
  { weight: 2, run: (device) => device.returnToForeground() },
  { weight: 3, run: (device) => device.runBackgroundSync() },
];

/** Does not wait for the action, so that actions overlap. A request of its own may fail. */
export function startRandomAction(device: Device, random: Random): void {
  void getResultCode(random.pickWeightedItem(ACTIONS).run(device, random));
}
