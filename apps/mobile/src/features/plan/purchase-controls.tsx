import type { PlanStatus, PurchaseOutcome } from '@site-inspection/domain/api/plan';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { LegalLinks } from '../shell/legal-links';
import { useWorkspace } from '../workspaces/workspace-context';
import { ProOffer } from './pro-offer';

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
