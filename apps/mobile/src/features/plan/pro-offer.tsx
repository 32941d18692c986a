import { CONTROL_HEIGHT, RADII } from '@site-inspection/design/tokens';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/progress';
import { Text } from '../../ui/text';

const BILLING_PERIODS: Partial<Record<string, string>> = { pro_monthly: 'a month', pro_yearly: 'a year' };

interface ProOfferProps {
  busyProductId: string | undefined;
  onBuy: (productId: string) => void;
  children: ReactNode;
}

export function ProOffer({ busyProductId, onBuy, children }: ProOfferProps): ReactNode {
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
