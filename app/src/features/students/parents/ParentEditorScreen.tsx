import type { Parent } from '@kursiva/core/contract/students';
import { formatPhone } from '@kursiva/core/rules/phone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemIn } from '@/api/itemIn';
import { skip, useRead } from '@/api/useRead';
import { Card, confirm, toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { FormPhone, FormScreen, FormSwitch, FormText, useEndpointForm } from '@/components/form';
import type { ScreenProps } from '@/navigation/routes';
import { UnlinkButton } from './UnlinkButton';

function ParentForm({ parent, studentId }: { parent?: Parent; studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const student = useRead('getStudent', { id: studentId }).data;
  const form = useEndpointForm(parent ? 'updateParent' : 'createParent', {
    values: {
      id: parent?.id,
      studentIds: [studentId],
      name: parent?.name ?? '',
      phone: formatPhone(parent?.phone ?? ''),
      smsOptIn: parent?.smsOptIn ?? false,
    },
    onSaved() {
      toast(t('common.saved'));
      navigation.goBack();
    },
    onRefused(refusal, resubmit) {
      if (parent || refusal.code !== 'phone_known') return false;
      void confirm({
        title: t('students.parents.linkTitle'),
        message: t('students.parents.linkMessage', { name: refusal.parentName }),
        confirmLabel: t('students.parents.link'),
      }).then((confirmed) => confirmed && resubmit({ linkKnownPhone: true }));
      return true;
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(parent ? 'students.parents.edit' : 'students.parents.add')}
      subtitle={student?.name}
    >
      <FormText
        form={form}
        name="name"
        label={t('common.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormPhone
        form={form}
        name="phone"
        label={t('common.phone')}
        hint={t('students.parents.phoneHint')}
      />
      <Card>
        <FormSwitch
          form={form}
          name="smsOptIn"
          label={t('students.parents.smsOptIn')}
          hint={t('students.parents.smsOptInAsk')}
        />
      </Card>
      {parent && <UnlinkButton parent={parent} studentId={studentId} />}
    </FormScreen>
  );
}

export function ParentEditorScreen({ route }: ScreenProps<'ParentEditor'>) {
  const { t } = useTranslation();
  const { studentId, parentId } = route.params;
  const parents = useRead('listParents', parentId ? { studentId } : skip);
  if (!parentId) return <ParentForm studentId={studentId} />;
  return (
    <LoadedScreen read={itemIn(parents, parentId)} title={t('students.parents.edit')}>
      {(parent) => <ParentForm parent={parent} studentId={studentId} />}
    </LoadedScreen>
  );
}
