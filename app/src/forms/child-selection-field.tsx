import { useLingui } from '@lingui/react/macro';
import {
  ALL_CHILDREN,
  isChildSelected,
  type ChildSelection,
} from '@snackbox/core/records/child-selection';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../pictures/avatar';
import { useChildren } from '../state/use-household';
import { StatusLine } from '../ui/status';
import { Text } from '../ui/text';
import { Checkbox } from '../ui/toggles';

interface ChildSelectionFieldProps {
  readonly label: string;
  readonly value: ChildSelection;
  readonly onChange: (selection: ChildSelection) => void;
}

export function ChildSelectionField({
  label,
  value,
  onChange,
}: ChildSelectionFieldProps): ReactNode {
  const { t } = useLingui();
  const children = useChildren();
  // Derived from the current children, which drops the ids of deleted ones.
  const selectedIds = children.map(({ id }) => id).filter((id) => isChildSelected(value, id));

  function setAllSelected(isSelected: boolean): void {
    onChange(isSelected ? ALL_CHILDREN : { kind: 'only', childIds: selectedIds });
  }

  function setChildSelected(childId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== childId);
    onChange({ kind: 'only', childIds: isSelected ? [...otherIds, childId] : otherIds });
  }

  return (
    <View role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Checkbox label={t`All children`} value={value.kind === 'all'} onChange={setAllSelected} />
      {children.map((child) => (
        <Checkbox
          key={child.id}
          label={child.name}
          value={selectedIds.includes(child.id)}
          onChange={(isSelected) => setChildSelected(child.id, isSelected)}
        >
          <Avatar child={child} size={32} />
          <Text>{child.name}</Text>
        </Checkbox>
      ))}
      {value.kind === 'only' && selectedIds.length === 0 && (
        <StatusLine tone="warning" icon={EyeOff} text={t`No child is selected.`} />
      )}
    </View>
  );
}
