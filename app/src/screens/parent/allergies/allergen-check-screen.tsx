import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Allergen } from '@snackbox/core/records/allergen';
import type { Snack } from '@snackbox/core/records/snack';
import { getAllergenKey, getAllergenRisk, listAllergens } from '@snackbox/core/rules/allergies';
import { useState, type ReactNode } from 'react';
import { useChildren } from '../../../state/use-household';
import { Button } from '../../../ui/button';
import { PageFooter, PageHeader } from '../../../ui/page';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { NoSnacksIntro } from '../no-snacks-intro';
import type { PageProps } from '../parent-links';
import { ParentList } from '../parent-list';
import { useSortedSnacks } from '../use-sorted-snacks';
import { AllergenQuestion } from './allergen-question';

interface Question {
  readonly id: string;
  readonly snack: Snack;
  readonly allergen: Allergen;
}

function listQuestions(snacks: readonly Snack[], allergens: readonly Allergen[]): Question[] {
  return snacks.flatMap((snack) =>
    allergens.map((allergen) => ({
      id: `${snack.id}/${getAllergenKey(allergen)}`,
      snack,
      allergen,
    })),
  );
}

function isUnanswered({ snack, allergen }: Question): boolean {
  return getAllergenRisk(snack, allergen) === 'unchecked';
}

/** Asks about one allergen or one snack. Given neither, it asks whatever is unanswered. */
export function AllergenCheckScreen({
  allergen,
  snackId,
  onClose,
}: PageProps<'AllergenCheck'>): ReactNode {
  const { t } = useLingui();
  const householdAllergens = listAllergens(useChildren());
  const snacks = useSortedSnacks().filter(({ id }) => snackId === undefined || id === snackId);
  const allQuestions = listQuestions(snacks, allergen ? [allergen] : householdAllergens);

  // Fixed at mount: if answered rows disappeared, a double tap would answer the next snack.
  const [hiddenIds] = useState(() => {
    const showsAnswered = allergen !== undefined || snackId !== undefined;
    const hiddenQuestions = showsAnswered
      ? []
      : allQuestions.filter((question) => !isUnanswered(question));
    return new Set(hiddenQuestions.map(({ id }) => id));
  });
  const questions = allQuestions.filter(({ id }) => !hiddenIds.has(id));
  const unansweredCount = questions.filter(isUnanswered).length;

  return (
    <Screen>
      <PageHeader title={t`Check for allergens`} onBack={onClose} />
      <ParentList
        header={
          <Text color="quietText">{t`Read each packet. “May contain” counts as contains. A snack stays hidden until you have answered.`}</Text>
        }
        items={questions}
        itemsPerScreen={6}
        emptyState={<NoSnacksIntro />}
        renderItem={(question) => (
          <AllergenQuestion snack={question.snack} allergen={question.allergen} />
        )}
      />
      <PageFooter>
        <Button
          variant={unansweredCount === 0 ? 'primary' : 'secondary'}
          label={
            unansweredCount === 0
              ? t`Done`
              : t`Later (${plural(unansweredCount, { one: '# left', other: '# left' })})`
          }
          onPress={onClose}
        />
      </PageFooter>
    </Screen>
  );
}
