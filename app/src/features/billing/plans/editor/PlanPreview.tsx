import type { Answer, Input } from '@kursiva/core/contract';
import { DAYS_TO_PAY_RENEWAL, lessonFee } from '@kursiva/core/rules/pricing';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import {
  Card,
  Divider,
  KeyValue,
  ListRow,
  Notice,
  SectionHeader,
  Skeleton,
  Text,
} from '@/components';
import { checkDraft, type Draft } from '@/components/form';
import { Amount } from '@/features/billing/Amount';
import { useChargeWords } from '@/features/billing/useChargeWords';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';

const USUAL_LENGTHS = [45, 60, 90];

function Note({ children }: { children: string }) {
  return (
    <Text variant="small" tone="secondary">
      {children}
    </Text>
  );
}

function HourlyExamples({ hourlyKurus }: { hourlyKurus: number }) {
  const { t } = useTranslation();
  const { money, duration } = useFormat();
  return USUAL_LENGTHS.map((minutes) => (
    <KeyValue
      key={minutes}
      label={t('plans.preview.lessonOf', { duration: duration(minutes) })}
      value={money(lessonFee(hourlyKurus, minutes))}
    />
  ));
}

function ChargeRows({ charges }: Answer<'previewPlan'>) {
  const { t } = useTranslation();
  const words = useChargeWords();
  return charges.map(({ origin, amountKurus, dueDate, later }) => (
    <ListRow
      bare
      key={dueDate}
      title={words.originTitle(origin)}
      subtitle={dotted(words.due(dueDate), later && t('plans.preview.later'))}
      trailing={<Amount kurus={amountKurus} />}
    />
  ));
}

/** The server's word, since it knows which months an earlier plan has charged. */
function IssuedCharges({ input }: { input: Input<'previewPlan'> }) {
  const format = useFormat();
  const { data, refusal } = useRead('previewPlan', input, { debounceMs: 150, keepPrevious: true });
  if (refusal) return <Notice tone="warning" text={format.refusal(refusal)} />;
  return data ? <ChargeRows {...data} /> : <Skeleton rows={1} height={44} />;
}

function Charges({ draft }: { draft: Draft<'previewPlan'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const checked = checkDraft('previewPlan', { ...draft, label: undefined });
  if ('fields' in checked) {
    const [problem] = Object.values(checked.fields);
    const isMistake = problem && problem.code !== 'required';
    return <Note>{isMistake ? format.refusal(problem) : t('plans.preview.waiting')}</Note>;
  }

  const { type, amountKurus } = checked.input;
  return (
    <>
      {type === 'hourly' ? (
        <HourlyExamples hourlyKurus={amountKurus} />
      ) : (
        <IssuedCharges input={checked.input} />
      )}
      <Divider />
      {type === 'fixed' ? (
        <KeyValue label={t('plans.preview.total')} value={format.money(amountKurus)} />
      ) : (
        <Note>{t(`plans.preview.then.${type}`, { days: DAYS_TO_PAY_RENEWAL })}</Note>
      )}
    </>
  );
}

export function PlanPreview({ draft }: { draft: Draft<'previewPlan'> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('plans.preview.title')} />
      <Card aria-label={t('plans.preview.title')}>
        <Charges draft={draft} />
      </Card>
    </>
  );
}
