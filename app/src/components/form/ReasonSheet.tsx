import type { Answer, EndpointName } from '@kursiva/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Text, type ButtonProps } from '@/components';
import { space } from '@/constants/theme';
import type { Draft } from './checkDraft';
import { FormText } from './fields';
import { FormSheet } from './FormSheet';
import { useEndpointForm } from './useEndpointForm';

interface ReasonSheetProps<Name extends EndpointName> {
  endpoint: Name;
  /** The endpoint's input, without its `reason`. */
  input: Draft<Name>;
  title: string;
  subtitle?: string;
  /** What will happen, with numbers. */
  message?: string;
  /** Common reasons, each filled in by one tap. */
  suggestions?: string[];
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  onDone?: (answer: Answer<Name>) => unknown;
  /** Also called after `onDone`. */
  onClose: () => void;
  children?: ReactNode;
}

/** Asks why, then cancels, voids, reverses or closes. It is open for as long as it is rendered. */
export function ReasonSheet<Name extends EndpointName>({
  endpoint,
  input,
  message,
  suggestions,
  submitLabel,
  submitVariant = 'destructive',
  onDone,
  children,
  ...sheet
}: ReasonSheetProps<Name>) {
  const { t } = useTranslation();
  const form = useEndpointForm(endpoint, {
    values: { reason: '' },
    toInput: (values) => ({ ...input, ...values }),
    onSaved(answer) {
      onDone?.(answer);
      sheet.onClose();
    },
  });
  return (
    <FormSheet form={form} submit={{ label: submitLabel, variant: submitVariant }} {...sheet}>
      {message ? <Text tone="secondary">{message}</Text> : null}
      {children}
      <FormText form={form} name="reason" label={t('common.reason')} multiline />
      {suggestions && (
        <Row wrap gap={0} style={{ columnGap: space.small }}>
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}
