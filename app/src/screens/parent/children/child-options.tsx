import { useLingui } from '@lingui/react/macro';
import { CATEGORY_LIMITS, type ChildFields } from '@snackbox/core/records/child';
import { CATEGORIES, type Category } from '@snackbox/core/records/snack';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useField } from '../../../forms/use-editor';
import { CATEGORY_NAMES } from '../../../locales/category-names';
import { Section } from '../../../ui/page';
import { RadioGroup } from '../../../ui/radio-group';
import { SwitchField } from '../../../ui/toggles';

interface ChildFormProps {
  readonly control: Control<ChildFields>;
}

function HouseRules({ control }: ChildFormProps): ReactNode {
  const { t } = useLingui();
  const { value: limits, onChange } = useField(control, 'categoryLimits');
  const [isEnabled, setIsEnabled] = useState(Object.keys(limits).length > 0);
  const options = [
    { value: null, label: t`Any` },
    ...CATEGORY_LIMITS.map((value) => ({ value, label: String(value) })),
  ];

  function toggleRules(shouldEnable: boolean): void {
    setIsEnabled(shouldEnable);
    if (!shouldEnable) onChange({});
  }

  function setLimit(category: Category, limit: number | null): void {
    const entries = Object.entries({ ...limits, [category]: limit });
    onChange(Object.fromEntries(entries.filter(([, value]) => Boolean(value))));
  }

  return (
    <>
      <SwitchField
        label={t`House rules`}
        description={t`The most of a category in one box, such as one treat.`}
        value={isEnabled}
        onChange={toggleRules}
      />
      {isEnabled &&
        CATEGORIES.map((category) => (
          <RadioGroup
            key={category}
            label={t(CATEGORY_NAMES[category])}
            options={options}
            value={limits[category] ?? null}
            onChange={(limit) => setLimit(category, limit)}
          />
        ))}
    </>
  );
}

export function ChildOptions({ control }: ChildFormProps): ReactNode {
  const { t } = useLingui();
  const speech = useField(control, 'speech');
  const fixedLayout = useField(control, 'fixedLayout');
  const calm = useField(control, 'calm');
  const steadyTaps = useField(control, 'steadyTaps');
  return (
    <Section title={t`Options`}>
      <SwitchField
        label={t`Speech`}
        description={t`Says their name, each snack and the finished box aloud.`}
        {...speech}
      />
      <SwitchField
        label={t`Fixed layout`}
        description={t`Every snack keeps its place from day to day. New ones go last.`}
        {...fixedLayout}
      />
      <SwitchField
        label={t`Calm`}
        description={t`No motion or vibration, and the last screen stays until it is tapped.`}
        {...calm}
      />
      <SwitchField
        label={t`Steady taps`}
        description={t`Ignores a second tap on a snack within half a second.`}
        {...steadyTaps}
      />
      <HouseRules control={control} />
    </Section>
  );
}
