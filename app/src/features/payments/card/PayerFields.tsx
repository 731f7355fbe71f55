import type { PayerField } from '@kursiva/core/contract/cardPayments';
import { useTranslation } from 'react-i18next';
import { FormText, type EndpointForm } from '@/components/form';

const INPUTS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' },
  address: { autoComplete: 'street-address', multiline: true },
  city: { autoCapitalize: 'words' },
  nationalId: { inputMode: 'numeric', autoComplete: 'off' },
} as const;

interface PayerFieldsProps {
  form: EndpointForm<Record<PayerField, string>>;
  fields: PayerField[];
}

export function PayerFields({ form, fields }: PayerFieldsProps) {
  const { t } = useTranslation();
  return fields.map((field) => (
    <FormText
      key={field}
      form={form}
      name={field}
      label={t(`card.payer.${field}`)}
      {...INPUTS[field]}
    />
  ));
}
