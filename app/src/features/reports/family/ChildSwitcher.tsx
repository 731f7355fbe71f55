import { Chip, ChipRow } from '@/components';
import { givenName } from '../givenName';
import { chooseChild, useChosenChild } from './useChosenChild';

/** With nobody to choose between it draws nothing, unless it `namesOnlyChild`. */
export function ChildSwitcher({ namesOnlyChild }: { namesOnlyChild?: boolean }) {
  const { children, child } = useChosenChild();
  if (children.length < (namesOnlyChild ? 1 : 2)) return null;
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
