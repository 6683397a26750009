import { router } from 'expo-router';
import { useState } from 'react';
import { useEntitlement } from '@/context/EntitlementContext';
import { useI18n } from '@/context/I18nContext';
import { closeScreen } from '@/hooks/navigation';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useOffers } from '@/hooks/useOffers';
import type { PaywallReason } from '@/hooks/useProGate';
import { joinDetails } from '@/i18n/formatter';
import { Button } from '../ui/Button';
import { ChoiceCards } from '../ui/ChoiceCards';
import { EmptyState } from '../ui/EmptyState';
import { SpreadRow } from '../ui/Layout';
import { Logo } from '../ui/Logo';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { Screen } from '../ui/Screen';
import { CloseButton, ScreenHeader } from '../ui/ScreenHeader';
import { PaywallActions } from './PaywallActions';
import { ProFeatures } from './ProFeatures';

function PurchaseScreen({ reason }: { reason: PaywallReason | undefined }) {
  const { t } = useI18n();
  const isNarrow = useIsNarrowLayout();
  const { status, offers, reloadOffers } = useOffers();
  const [chosenOfferId, setChosenOfferId] = useState<string>();
  const offerId = chosenOfferId ?? offers[0]?.id;

  const footer =
    status === 'unavailable' ? (
      <>
        <Notice tone="primary">{t.paywall.problems.unavailable}</Notice>
        <Button variant="text" label={t.common.back} onPress={closeScreen} />
      </>
    ) : (
      <PaywallActions
        offerId={offerId}
        hasLoadFailed={status === 'failed'}
        onRetry={reloadOffers}
      />
    );

  return (
    <Screen footer={footer}>
      <SpreadRow>
        <Logo size={52} />
        <CloseButton />
      </SpreadRow>
      <ScreenHeader
        title={t.paywall.title}
        subtitle={reason ? t.paywall.reasons[reason] : t.paywall.tagline}
      />
      {/* On a small screen the prices go first, so that Subscribe never shows without them. */}
      {!isNarrow && <ProFeatures />}
      {status === 'loading' && <Progress label={t.paywall.loading} />}
      {status === 'loaded' && (
        <ChoiceCards
          label={t.paywall.plans}
          isLabelHidden
          choices={offers.map(({ id, title, price, period }) => ({
            value: id,
            title: t.paywall.periods[period],
            amount: price,
            description: joinDetails(title, t.paywall.renewals[period]),
          }))}
          selectedValue={offerId}
          onChange={setChosenOfferId}
        />
      )}
      {isNarrow && <ProFeatures />}
    </Screen>
  );
}

type PaywallScreenProps = { reason: PaywallReason | undefined; nextPath: string | undefined };

export function PaywallScreen({ reason, nextPath }: PaywallScreenProps) {
  const { t } = useI18n();
  if (!useEntitlement().isPro) return <PurchaseScreen reason={reason} />;

  const resumeTask = () => (nextPath ? router.replace(nextPath) : closeScreen());
  return (
    <Screen isCentered footer={<Button label={t.common.continue} onPress={resumeTask} />}>
      <EmptyState
        icon="checkmark-circle"
        title={t.paywall.successTitle}
        message={t.paywall.successMessage}
      />
    </Screen>
  );
}
