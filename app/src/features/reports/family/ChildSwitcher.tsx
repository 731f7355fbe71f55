import { Chip, ChipRow } from '@/components';
import { givenName } from '../givenName';
import { chooseChild, useChosenChild } from './useChosenChild';

/** Draws nothing for a student, or for the parent of one child. */
export function ChildSwitcher() {
  const { children, child } = useChosenChild();
  if (children.length < 2) return null;
  const namesDiffer = new Set(children.map(({ name }) => givenName(name))).size === children.length;
  return (
    <ChipRow>
      {children.map(({ id, name }) => (
        <Chip
          key={id}
          label={namesDiffer ? givenName(name) : name}
          selected={id === child?.id}
          onPress={() => chooseChild(id)}
        />
      ))}
    </ChipRow>
  );
}
