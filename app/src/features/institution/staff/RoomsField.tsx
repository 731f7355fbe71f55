import { LIMITS } from '@kursiva/core/rules/limits';
import { useTranslation } from 'react-i18next';
import { Button, Field, IconButton, Row, Stack, TextField } from '@/components';
import { space } from '@/constants/theme';

export interface RoomDraft {
  key: number;
  /** What the room is called now, which tells a renamed room from a new one. */
  savedName: string | null;
  name: string;
}

interface RoomsFieldProps {
  value: RoomDraft[];
  onChange: (rooms: RoomDraft[]) => void;
  error?: string;
}

export function roomDraftsOf(names: string[]): RoomDraft[] {
  if (names.length === 0) return [{ key: 0, savedName: null, name: '' }];
  return names.map((name, key) => ({ key, savedName: name, name }));
}

export function roomsInput(drafts: RoomDraft[]) {
  const rooms = drafts.filter(({ savedName, name }) => savedName ?? name.trim());
  return {
    rooms: rooms.map(({ name }) => name),
    renamedRooms: rooms
      .filter(({ savedName, name }) => savedName && name.trim() && savedName !== name)
      .map(({ savedName, name }) => ({ from: savedName, to: name })),
  };
}

export function RoomsField({ value: rooms, onChange, error }: RoomsFieldProps) {
  const { t } = useTranslation();
  const add = () =>
    onChange([...rooms, { key: (rooms.at(-1)?.key ?? 0) + 1, savedName: null, name: '' }]);
  return (
    <Field error={error} hint={t('institution.branches.roomsHint')}>
      <Stack>
        {rooms.map((room, index) => (
          <Row key={room.key} align="flex-end" gap={space.tight}>
            <Stack grow>
              <TextField
                label={t('institution.branches.room', { number: index + 1 })}
                value={room.name}
                onChange={(name) =>
                  onChange(rooms.map((other) => (other === room ? { ...room, name } : other)))
                }
                autoFocus={room.savedName === null && room.key > 0}
                autoCapitalize="words"
              />
            </Stack>
            <IconButton
              variant="plain"
              icon="trash-outline"
              tone="secondary"
              label={t('institution.branches.removeRoom', { number: index + 1 })}
              onPress={() => onChange(rooms.filter((other) => other !== room))}
            />
          </Row>
        ))}
        {rooms.length < LIMITS.roomsPerBranch && (
          <Button
            small
            variant="secondary"
            icon="add"
            label={t('institution.branches.addRoom')}
            onPress={add}
          />
        )}
      </Stack>
    </Field>
  );
}
