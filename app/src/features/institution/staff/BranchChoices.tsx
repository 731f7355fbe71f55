import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Card, CheckRow, Field, Skeleton } from '@/components';
import { Loaded } from '@/components/data';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

interface BranchChoicesProps {
  value: string[];
  onChange: (branchIds: string[]) => void;
  hint?: string;
  error?: string;
}

export function BranchChoices({ value, onChange, ...field }: BranchChoicesProps) {
  const { t } = useTranslation();
  const branches = usePagedRead('listBranches', {}, { all: true });
  return (
    <Field label={t('common.branches')} {...field}>
      <Loaded read={branches} skeleton={<Skeleton rows={1} />}>
        {({ items }) => (
          <Card aria-label={t('common.branches')} style={styles.card}>
            {items.map(({ id, name }) => (
              <CheckRow
                key={id}
                label={name}
                value={value.includes(id)}
                onChange={(chosen) =>
                  onChange(chosen ? [...value, id] : value.filter((other) => other !== id))
                }
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.tight },
});
