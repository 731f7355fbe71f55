import type { Plan } from '@kursiva/core/contract/plans';
import type { PlanType } from '@kursiva/core/rules/pricing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Icon,
  ListRow,
  ProgressBar,
  Row,
  Stack,
  Tag,
  Text,
  type IconName,
} from '@/components';
import { space } from '@/constants/theme';
import { usePlanWords } from './usePlans';

const ICONS: Record<PlanType, IconName> = {
  hourly: 'time-outline',
  package: 'layers-outline',
  fixed: 'pricetag-outline',
  monthly: 'repeat',
};

function planState(plan: Plan) {
  if (plan.endedOn) return 'ended';
  if (!plan.live) return 'usedUp';
  return plan.packageUse?.renews === false ? 'lastPackage' : undefined;
}

export function PlanStateTag({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const state = planState(plan);
  if (!state) return null;
  return <Tag tone={state === 'ended' ? 'neutral' : 'warning'} label={t(`plans.state.${state}`)} />;
}

export function PackageUse({ plan: { packageUse, packageSize } }: { plan: Plan }) {
  const { t } = useTranslation();
  if (!packageUse || !packageSize) return null;
  const { used, number } = packageUse;
  return (
    <Stack gap={space.small}>
      <Row wrap gap={space.tight} justify="space-between">
        <Text variant="label">{t('plans.used', { used, size: packageSize })}</Text>
        <Text variant="small" tone="secondary">
          {t('plans.packageNumber', { number })}
        </Text>
      </Row>
      <ProgressBar value={used / packageSize} />
    </Stack>
  );
}

export function PlanCard({ plan }: { plan: Plan }) {
  const navigation = useNavigation();
  const words = usePlanWords();
  const { id: planId, studentId } = plan;
  return (
    <Card onPress={() => navigation.navigate('PlanDetail', { studentId, planId })}>
      <ListRow
        bare
        leading={<Avatar icon={ICONS[plan.type]} />}
        title={words.name(plan)}
        subtitle={words.price(plan)}
        trailing={
          planState(plan) ? (
            <PlanStateTag plan={plan} />
          ) : (
            <Icon name="chevron-forward" tone="muted" />
          )
        }
      />
      {!plan.endedOn && <PackageUse plan={plan} />}
    </Card>
  );
}
