import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { useRead } from '@/api/useRead';
import { EmptyState, Screen } from '@/components';
import { Loaded } from '@/components/data';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { Checkout } from './Checkout';

export function CardPaymentScreen(props: ScreenProps<'CardPayment'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const options = useRead('getCardOptions', {});
  const unpaid = usePagedRead('listCollections', { status: 'unpaid' }, { all: true });

  if (options.data?.cardSetUp && unpaid.data?.items.length)
    return <Checkout {...props} lines={unpaid.data.items} options={options.data} />;

  return (
    <Screen back title={t('card.title')} subtitle={t('card.subtitle')}>
      <Loaded read={options}>
        {({ cardSetUp }) =>
          cardSetUp ? (
            <Loaded read={unpaid}>
              {() => <EmptyState icon="checkmark-circle-outline" text={t('card.nothingOwed')} />}
            </Loaded>
          ) : (
            <EmptyState
              icon="card-outline"
              text={format.refusal({ code: 'card_not_set_up' })}
              detail={t('card.notSetUpDetail')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
