import { CONTROL_HEIGHT, RADII } from '@site-inspection/design/tokens';
import type { PlanStatus, PurchaseOutcome } from '@site-inspection/domain/api/plan';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/progress';
import { Text } from '../../ui/text';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { LegalLinks } from '../shell/legal-links';
import { useWorkspace } from '../workspaces/workspace-context';

const BILLING_PERIODS: Partial<Record<string, string>> = { pro_monthly: 'a month', pro_yearly: 'a year' };

const OUTCOME_MESSAGES: Record<PurchaseOutcome, string> = {
  active: 'Pro is active. Thank you!',
  pending: 'Your payment is waiting for approval. Pro starts when it goes through.',
  expired: 'That subscription has ended.',
  refunded: 'That purchase was refunded.',
};

/** What the Owner sees below the usage. */
export function PurchaseControls({
  status,
  onChanged,
}: {
  status: PlanStatus;
  onChanged: () => Promise<unknown>;
}): ReactNode {
  const { purchases } = useServices();
  const { client } = useWorkspace();
  const [notice, setNotice] = useState<string | null>(null);
  const [activeButtonId, setActiveButtonId] = useState<string>();
  const storeCall = useAction(
    async (buttonId: string, callStore: () => Promise<string | null>) => {
      setActiveButtonId(buttonId);
      setNotice(null);
      const message = await callStore();
      await Promise.all([client.syncNow(), onChanged()]);
      setNotice(message);
    },
    { errorDisplay: 'inline' },
  );
  const busyButtonId = storeCall.isRunning ? activeButtonId : undefined;

  function buyProduct(productId: string): void {
    storeCall.run(productId, async () => OUTCOME_MESSAGES[await purchases.buy(client, productId)]);
  }

  async function restorePurchase(): Promise<string> {
    const outcome = await purchases.restore(client);
    return outcome ? OUTCOME_MESSAGES[outcome] : 'This store account has no subscription to restore.';
  }

  async function manageSubscription(productId: string): Promise<null> {
    await purchases.openSubscriptionSettings(productId);
    await purchases.finishInterruptedPurchases(client);
    return null;
  }

  const { plan, purchase } = status;
  const feedback = (
    <>
      <ErrorText message={storeCall.errorMessage} />
      {notice !== null && <Banner icon={Info} title={notice} />}
    </>
  );
  return (
    <View style={{ gap: 8 }}>
      {plan === 'free' ? (
        <ProOffer busyProductId={busyButtonId} onBuy={buyProduct}>
          {feedback}
        </ProOffer>
      ) : (
        feedback
      )}
      {purchase?.status === 'active' && (
        <Button
          label="Manage subscription"
          variant="secondary"
          isBusy={busyButtonId === 'manage'}
          onPress={() => storeCall.run('manage', () => manageSubscription(purchase.product_id))}
        />
      )}
      <Button
        label="Restore purchase"
        variant="plain"
        isBusy={busyButtonId === 'restore'}
        onPress={() => storeCall.run('restore', restorePurchase)}
      />
      <LegalLinks />
    </View>
  );
}

interface ProOfferProps {
  busyProductId: string | undefined;
  onBuy: (productId: string) => void;
  children: ReactNode;
}

function ProOffer({ busyProductId, onBuy, children }: ProOfferProps): ReactNode {
  const { purchases } = useServices();
  const { data: offers, isPending, refetch } = useQuery({ queryKey: ['offers'], queryFn: purchases.listOffers });
  return (
    <Card>
      <View>
        <Text role="heading" variant="section">
          Go Pro
        </Text>
        <Text color="textSecondary">
          Unlimited projects, members, links and workspaces. One price for the whole team.
        </Text>
      </View>
      {children}
      {isPending && <Skeleton height={CONTROL_HEIGHT} radius={RADII.button} />}
      {!isPending && !offers?.length && (
        <Banner
          icon={Info}
          tone="neutral"
          title="The store’s prices didn’t load"
          actionLabel="Retry"
          onPress={() => void refetch()}
        />
      )}
      {offers?.map(({ productId, displayPrice }, index) => (
        <Button
          key={productId}
          label={`${displayPrice} ${BILLING_PERIODS[productId] ?? ''}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          isBusy={busyProductId === productId}
          onPress={() => onBuy(productId)}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        Renews until you cancel it in your store account.
      </Text>
    </Card>
  );
}
