import type { Invitation } from '@kursiva/core/contract/access';
import type { Parent } from '@kursiva/core/contract/students';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import {
  Avatar,
  CallButton,
  Card,
  Divider,
  IconButton,
  ListRow,
  Row,
  SwitchRow,
  Text,
} from '@/components';
import { AppAccess } from '@/features/access/invitations/AppAccess';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';

interface ParentCardProps {
  parent: Parent;
  invitations: Invitation[] | undefined;
  onEdit: () => void;
}

export function ParentCard({ parent, invitations, onEdit }: ParentCardProps) {
  const { id, name, phone, editable } = parent;
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMembership();
  const update = useWrite('updateParent');

  return (
    <Card aria-label={name}>
      <ListRow
        bare
        leading={<Avatar name={name} />}
        title={name}
        subtitle={phone ? format.phone(phone) : t('common.noPhone')}
        trailing={
          <Row gap={0}>
            <CallButton name={name} phone={phone} />
            {editable && (
              <IconButton
                icon="create-outline"
                label={t('students.parents.edit')}
                onPress={onEdit}
              />
            )}
          </Row>
        }
      />
      {editable && (
        <>
          <Divider />
          <SwitchRow
            label={t('students.parents.smsOptIn')}
            hint={t('students.parents.smsOptInHint')}
            value={parent.smsOptIn}
            onChange={(smsOptIn) => update.send({ id, smsOptIn })}
            disabled={Boolean(update.disabledReason)}
          />
          {invitations && <AppAccess role="parent" person={parent} invitations={invitations} />}
        </>
      )}
      {!editable && role === 'manager' && (
        <Text variant="small" tone="secondary">
          {t('students.parents.ownerOnly')}
        </Text>
      )}
    </Card>
  );
}
