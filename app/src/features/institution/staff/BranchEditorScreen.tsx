import { DEFAULT_HOURS, type Branch } from '@kursiva/core/contract/institution';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemIn } from '@/api/itemIn';
import { usePagedRead } from '@/api/usePagedRead';
import { Columns, SectionHeader, Text, toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { FormScreen, FormText, FormTime, useEndpointForm, useField } from '@/components/form';
import type { ScreenProps } from '@/navigation/routes';
import { roomDraftsOf, RoomsField, roomsInput } from './RoomsField';

function BranchForm({ branch }: { branch?: Branch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { opensAt, closesAt } = branch ?? DEFAULT_HOURS;
  const form = useEndpointForm(branch ? 'updateBranch' : 'createBranch', {
    values: {
      name: branch?.name ?? '',
      opensAt,
      closesAt,
      rooms: roomDraftsOf(branch?.rooms ?? []),
    },
    toInput: (values) => ({ id: branch?.id, ...values, ...roomsInput(values.rooms) }),
    onSaved() {
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  const rooms = useField(form, 'rooms');

  return (
    <FormScreen
      form={form}
      title={t(branch ? 'institution.branches.edit' : 'institution.branches.add')}
      subtitle={t('institution.branches.hint')}
    >
      <FormText
        form={form}
        name="name"
        label={t('institution.branches.name')}
        autoCapitalize="words"
      />
      <Columns least={110}>
        <FormTime form={form} name="opensAt" label={t('institution.branches.opensAt')} />
        <FormTime form={form} name="closesAt" label={t('institution.branches.closesAt')} />
      </Columns>
      <Text variant="small" tone="secondary">
        {t('institution.branches.hoursHint')}
      </Text>
      <SectionHeader title={t('institution.branches.rooms')} />
      <RoomsField {...rooms} />
    </FormScreen>
  );
}

export function BranchEditorScreen({ route }: ScreenProps<'BranchEditor'>) {
  const { t } = useTranslation();
  const id = route.params?.branchId;
  const branches = usePagedRead('listBranches', {}, { all: true });
  if (!id) return <BranchForm />;
  return (
    <LoadedScreen read={itemIn(branches, id)} title={t('institution.branches.edit')}>
      {(branch) => <BranchForm branch={branch} />}
    </LoadedScreen>
  );
}
