import { decideCommand, type Command } from '@snackbox/core/commands/command';
import type { Decision, TextRequest } from '@snackbox/core/commands/decision';
import { completeDelivery } from '@snackbox/core/commands/delivery-completion';
import { createResendRequest, resendBox, type ResendRequest } from '@snackbox/core/commands/resend';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { Box } from '@snackbox/core/records/box';
import { applyChanges, type Changes } from '@snackbox/core/records/changes';
import type { Child } from '@snackbox/core/records/child';
import type { Delivery, TextFailureCode } from '@snackbox/core/records/delivery';
import { getBox, type HouseholdState } from '@snackbox/core/records/household-state';
import type { Recipient, RecipientFields } from '@snackbox/core/records/recipient';
import type { Snack } from '@snackbox/core/records/snack';
import {
  getConfirmationKey,
  hasConfirmation,
  type ConfirmedBox,
} from '@snackbox/core/rules/confirmation';
import { getBoxStatus, type BoxStatus } from '@snackbox/core/rules/deliveries';
import { findSwap, type Swap } from '@snackbox/core/rules/swap';
import { buildAddAllergy, buildAnswerAllergen, buildConfirmBox, buildEditDraft } from './commands';
import { buildChosenSlots, buildId, buildState, MIA, MIA_BOX_KEY } from './records';

export function listTextedIds(decision: Decision): string[] {
  return decision.texts.map((text) => text.recipientId);
}

/** Applies commands in call order, as the server does. Box methods act on `MIA_BOX_KEY`. */
export class TestHousehold {
  state: HouseholdState;
  private commandCount = 0;
  private readonly latestTextsByRecipientId = new Map<string, TextRequest>();

  constructor(overrides: Changes = {}) {
    this.state = buildState(overrides);
  }

  get box(): Box {
    return getBox(this.state.boxes, MIA_BOX_KEY);
  }

  get confirmedBox(): ConfirmedBox {
    const { box } = this;
    if (!hasConfirmation(box)) throw new Error(`Box ${box.id} has no confirmation`);
    return box;
  }

  get boxStatus(): BoxStatus {
    return getBoxStatus(this.box, this.state);
  }

  get mia(): Child {
    const child = this.state.children.get(MIA.id);
    if (!child) throw new Error('The household has no child Mia');
    return child;
  }

  get swap(): Swap | undefined {
    return findSwap(this.box, this.state.snacks, this.mia);
  }

  /** Returns the current record of `snack`. */
  getSnack({ id }: Snack): Snack {
    const snack = this.state.snacks.get(id);
    if (!snack) throw new Error(`The household has no snack ${id}`);
    return snack;
  }

  /** `timestamp` defaults to the command's sequence number, starting at 1. */
  runCommand(command: Command, timestamp = this.commandCount + 1): Decision {
    this.commandCount += 1;
    const id = buildId(this.commandCount);
    return this.applyDecision(decideCommand(this.state, { id, timestamp, command }));
  }

  editDraft(snacks: readonly Snack[], timestamp?: number): Decision {
    return this.runCommand(buildEditDraft(snacks), timestamp);
  }

  confirmBox(snacks: readonly Snack[], timestamp?: number): Decision {
    return this.runCommand(buildConfirmBox(snacks), timestamp);
  }

  unlockBox(confirmationId = this.confirmedBox.confirmation.id, timestamp?: number): Decision {
    return this.runCommand({ type: 'unlockBox', ...MIA_BOX_KEY, confirmationId }, timestamp);
  }

  swapSnacks(snacks: readonly (Snack | null)[], swap = this.swap, timestamp?: number): Decision {
    const slots = buildChosenSlots(snacks);
    return this.runCommand({ type: 'confirmBox', ...MIA_BOX_KEY, slots, swap }, timestamp);
  }

  markPacked(seenBox = this.confirmedBox, timestamp?: number): Decision {
    return this.runCommand({ type: 'markPacked', ...getConfirmationKey(seenBox) }, timestamp);
  }

  addAllergy(allergen?: Allergen): Decision {
    return this.runCommand(buildAddAllergy(MIA.id, allergen));
  }

  answerAllergen(snack: Snack, answer: 'contains' | 'free', allergen?: Allergen): Decision {
    return this.runCommand(buildAnswerAllergen(this.getSnack(snack), answer, allergen));
  }

  addRecipient(recipient: Recipient): Decision {
    const { id, label, phone, enabled } = recipient;
    return this.runCommand({
      type: 'addRecipient',
      recipientId: id,
      fields: { label, phone, enabled },
    });
  }

  editRecipient(recipient: Recipient, fields: Partial<RecipientFields>): Decision {
    return this.runCommand({ type: 'editRecipient', recipientId: recipient.id, fields });
  }

  createResendRequest(): ResendRequest {
    return createResendRequest(this.confirmedBox, this.state);
  }

  resendBox(request = this.createResendRequest()): Decision {
    return this.applyDecision(resendBox(this.state, MIA_BOX_KEY, request));
  }

  /** Records the gateway's result for the recipient's latest text. */
  completeText(recipient: Recipient, status: Delivery['status'], code?: TextFailureCode): void {
    const request = this.latestTextsByRecipientId.get(recipient.id);
    if (!request) throw new Error(`No text was queued for recipient ${recipient.id}`);
    const failure = code ? { code, detail: null } : null;
    const completion = { status, failure, completedAt: this.commandCount };
    this.state = applyChanges(this.state, completeDelivery(this.state, request, completion));
  }

  private applyDecision(decision: Decision): Decision {
    this.state = applyChanges(this.state, decision.changes);
    for (const text of decision.texts) this.latestTextsByRecipientId.set(text.recipientId, text);
    return decision;
  }
}

/** Mia is allergic to peanuts, and every snack was checked and is free of them. */
export function createCheckedHousehold(): TestHousehold {
  const household = new TestHousehold();
  household.addAllergy();
  for (const snack of household.state.snacks.values()) household.answerAllergen(snack, 'free');
  return household;
}
