import type { DeskMethod, PaymentMethod } from '@kursiva/core/contract/charges';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { IconName, SelectOption } from '@/components';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  desk_card: 'card-outline',
  transfer: 'swap-horizontal-outline',
  online: 'globe-outline',
};

export function useMethodOptions<Method extends PaymentMethod>(
  methods: readonly Method[],
): SelectOption<Method>[] {
  const { t } = useTranslation();
  const labelOf = (method: PaymentMethod) => t(`payments.methods.${method}`);
  return methods.map((value) => ({ value, label: labelOf(value), icon: METHOD_ICONS[value] }));
}

/** How this desk was last paid. The next collection starts with it. */
export const useLastMethod = create<{ method: DeskMethod }>()(
  persist((): { method: DeskMethod } => ({ method: 'cash' }), {
    name: 'kursiva.lastMethod',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
