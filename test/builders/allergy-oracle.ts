import type { Command } from '@snackbox/core/commands/command';
import type { ChosenSnack } from '@snackbox/core/records/box';

function describeFood({ id, name, picture }: ChosenSnack): string {
  return JSON.stringify([id, name, picture.kind === 'icon' ? picture.iconKey : picture.hash]);
}

/**
 * Derives what is ruled out from the accepted commands. It reads neither the allergy rules nor the
 * allergy fields of records, so a fault in those cannot hide itself.
 */
export class AllergyOracle {
  private readonly allergensByChildId = new Map<string, Set<string>>();
  private freeAnswers: { snack: ChosenSnack; allergen: string }[] = [];

  /** `snacks` are the household's after `command`. */
  recordAcceptedCommand(command: Command, snacks: Iterable<ChosenSnack>): void {
    const currentFoods = [...snacks].map(describeFood);
    this.freeAnswers = this.freeAnswers.filter(({ snack }) =>
      currentFoods.includes(describeFood(snack)),
    );
    if (!('allergen' in command)) return;

    const allergen = JSON.stringify(command.allergen);
    if (command.type === 'answerAllergen') {
      const { snack } = command;
      this.freeAnswers = this.freeAnswers.filter(
        (answer) => answer.snack.id !== snack.id || answer.allergen !== allergen,
      );
      if (!command.contains) this.freeAnswers.push({ snack, allergen });
      return;
    }
    const allergens = this.allergensByChildId.get(command.childId) ?? new Set();
    if (command.type === 'addAllergy') allergens.add(allergen);
    else allergens.delete(allergen);
    this.allergensByChildId.set(command.childId, allergens);
  }

  isRuledOut(childId: string, snack: ChosenSnack): boolean {
    const freeAllergens = this.freeAnswers
      .filter((answer) => describeFood(answer.snack) === describeFood(snack))
      .map((answer) => answer.allergen);
    const allergens = [...(this.allergensByChildId.get(childId) ?? [])];
    return allergens.some((allergen) => !freeAllergens.includes(allergen));
  }

  listRuledOut(childId: string, slots: readonly (ChosenSnack | null)[]): ChosenSnack[] {
    return slots
      .filter((snack) => snack !== null)
      .filter((snack) => this.isRuledOut(childId, snack));
  }
}
