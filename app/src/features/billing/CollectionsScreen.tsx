import { LIMITS } from '@kursiva/core/rules/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import {
  Chip,
  ChipRow,
  IconButton,
  Row,
  Screen,
  SearchField,
  Stack,
  Text,
  type EmptyStateProps,
} from '@/components';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { CollectionList } from './CollectionList';
import { CollectionsSummary } from './CollectionsSummary';
import { Figures } from './Figures';
import { OneOffChargeSheet } from './OneOffChargeSheet';

const STATUSES = ['unpaid', 'overdue', 'pending', 'paid', 'void'] as const;

export function CollectionsScreen({ route, navigation }: ScreenProps<'Collections'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const branchId = useBranchId();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const status = STATUSES.find((known) => known === route.params?.status) ?? 'unpaid';
  const q = search.trim().slice(0, LIMITS.nameLength) || undefined;
  const order = status === 'paid' || status === 'void' ? 'newest' : 'oldest';

  const summary = useRead('getCollectionsSummary', { branchId });
  const lines = usePagedRead(
    'listCollections',
    { branchId, status, q, order },
    q ? { debounceMs: 200, keepPrevious: true } : {},
  );

  function refresh() {
    summary.refresh();
    lines.refresh();
  }

  function emptyState(): EmptyStateProps {
    if (q) {
      return {
        icon: 'search-outline',
        text: t('charges.collections.noMatch'),
        action: {
          label: t('charges.collections.clearSearch'),
          variant: 'secondary',
          onPress: () => setSearch(''),
        },
      };
    }
    const text = t(`charges.collections.empty.${status}`);
    if (status !== 'unpaid') return { icon: 'cash-outline', text };
    return {
      icon: 'checkmark-done-outline',
      text,
      detail: t('charges.collections.howChargesCome'),
      action: {
        label: t('charges.collections.openStudents'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Students'),
      },
    };
  }

  const header = (
    <>
      {/* The card makes way for a search, whose results would otherwise be under the keyboard. */}
      {!q && <Figures read={summary}>{(month) => <CollectionsSummary summary={month} />}</Figures>}
      <Row gap={10}>
        <Stack grow>
          <SearchField
            label={t('charges.collections.search')}
            value={search}
            onChange={setSearch}
          />
        </Stack>
        <IconButton icon="add" label={t('charges.oneOff.action')} onPress={() => setAdding(true)} />
      </Row>
      <ChipRow>
        {STATUSES.map((choice) => (
          <Chip
            key={choice}
            label={t(`charges.status.${choice}`)}
            selected={choice === status}
            onPress={() => navigation.setParams({ status: choice })}
          />
        ))}
      </ChipRow>
      {status === 'overdue' && !q && summary.data && summary.data.overdueKurus > 0 && (
        <Text variant="label" tone="danger">
          {t('charges.collections.overdueTotal', {
            amount: format.money(summary.data.overdueKurus),
          })}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      flush
      scroll={false}
      title={t('charges.collections.title')}
      subtitle={t('charges.collections.subtitle')}
      filter={<BranchFilter />}
    >
      <CollectionList read={{ ...lines, refresh }} header={header} empty={emptyState()} />
      {adding && <OneOffChargeSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
