import { closedDayAt, type ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import {
  Button,
  Card,
  CheckRow,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Stack,
  Tag,
  Text,
} from '@/components';
import { Loaded } from '@/components/data';
import { FormScreen } from '@/components/form';
import { PeriodFields } from '../PeriodFields';
import { ClosingPreview } from './ClosingPreview';
import { useClosing } from './useClosing';
import { usePeriodText } from './usePeriodText';

type Edit = Partial<ClosedPeriod> & { isTicked?: boolean };

export function HolidaysScreen() {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  const offer = useRead('listHolidays', {});
  const [edits, setEdits] = useState<Record<string, Edit>>({});
  const [editedId, setEditedId] = useState<string>();

  const holidays = (offer.data?.items ?? []).map((holiday) => {
    // A feast can come twice in twelve months.
    const id = `${holiday.key} ${holiday.firstDay}`;
    const name = t(`planning.holidays.names.${holiday.key}`);
    return { ...holiday, id, name, isTicked: true, ...edits[id] };
  });
  const open = holidays.filter(({ isClosed }) => !isClosed);
  const closed = holidays.filter(({ isClosed }) => isClosed);
  const ticked = open.filter(({ isTicked }) => isTicked);
  const edited = holidays.find(({ id }) => id === editedId);
  const edit = (id: string, change: Edit) =>
    setEdits({ ...edits, [id]: { ...edits[id], ...change } });

  const { preview, form, submit } = useClosing(null, ticked);
  const nothingToClose = t(`planning.holidays.${open.length > 0 ? 'noneChosen' : 'allClosed'}`);

  function describe(holiday: ClosedPeriod) {
    const count = preview.data?.lessons.filter(({ start, durationMin }) =>
      closedDayAt([holiday], start, durationMin),
    ).length;
    return count
      ? `${periodText(holiday)} · ${t('common.lessons', { count })}`
      : periodText(holiday);
  }

  return (
    <FormScreen
      form={form}
      title={t('planning.holidays.title')}
      subtitle={t('planning.holidays.subtitle')}
      submit={{
        ...submit,
        disabledReason: offer.data && ticked.length === 0 ? nothingToClose : null,
      }}
    >
      <Text variant="small" tone="secondary">
        {t('planning.holidays.note')}
      </Text>
      <Loaded read={offer}>
        {() =>
          [...open, ...closed].map(({ id, name, ...holiday }) =>
            holiday.isClosed ? (
              <ListRow
                key={id}
                title={name}
                trailing={
                  <Tag tone="success" icon="checkmark" label={t('planning.holidays.isClosed')} />
                }
              />
            ) : (
              <Card key={id}>
                <Row gap={0}>
                  <Stack grow>
                    <CheckRow
                      label={name}
                      hint={describe(holiday)}
                      value={holiday.isTicked}
                      onChange={(isTicked) => edit(id, { isTicked })}
                    />
                  </Stack>
                  <IconButton
                    icon="create-outline"
                    label={t('planning.holidays.edit', { name })}
                    onPress={() => setEditedId(id)}
                  />
                </Row>
              </Card>
            ),
          )
        }
      </Loaded>
      <ClosingPreview preview={preview} />
      {edited && (
        <Sheet
          title={edited.name}
          subtitle={periodText(edited)}
          onClose={() => setEditedId(undefined)}
        >
          <PeriodFields
            withTime
            value={edited}
            onChange={({ firstDay, lastDay, fromTime }) =>
              edit(edited.id, { firstDay, lastDay, fromTime })
            }
          />
          <Button label={t('planning.holidays.done')} onPress={() => setEditedId(undefined)} />
        </Sheet>
      )}
    </FormScreen>
  );
}
