import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAccount } from '@/api/client';
import { Notice } from '@/components';
import { BannerReasonsContext } from '@/components/BannerReasonsContext';
import { writeTo } from '@/components/writeTo';
import { useFormat } from '@/i18n/useFormat';
import { useOffline } from '@/store/connection';
import { useSession } from '@/store/session';
import { useTrialDaysLeft, useTrialEnded } from '@/store/trial';

/** What every screen shows under its title. */
export function StatusBanners() {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const trialEnded = useTrialEnded();
  const contactEmail = useSession((session) => session.account?.service.contactEmail);

  // The operator may have extended the trial since the account was last read.
  useEffect(() => {
    if (trialEnded) void refreshAccount();
  }, [trialEnded]);

  return (
    <>
      {offline && <Notice tone="warning" icon="cloud-offline" title={t('common.offline')} />}
      {trialEnded && contactEmail !== undefined && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={format.refusal({ code: 'trial_ended' })}
          text={`${t('common.readOnly')} · ${contactEmail}`}
          onPress={() => writeTo(contactEmail)}
        />
      )}
    </>
  );
}

/** Provides the disabled reasons that `StatusBanners` explains whenever they apply. */
export function BannerReasonsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = [t('common.needsConnection'), format.refusal({ code: 'trial_ended' })];
  return <BannerReasonsContext value={reasons}>{children}</BannerReasonsContext>;
}

/** The days left. It draws nothing outside a running trial. */
export function TrialBanner() {
  const { t } = useTranslation();
  const count = useTrialDaysLeft();
  if (!count) return null;
  return (
    <Notice tone="accent" icon="hourglass-outline" title={t('common.trialDaysLeft', { count })} />
  );
}
