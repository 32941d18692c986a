import type { PlanStatus } from '@site-inspection/domain/api/plan';
import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import type { LimitedResource } from '@site-inspection/domain/plan-limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { ProgressBar, Skeleton } from '../../ui/progress';
import { Text } from '../../ui/text';

const RESOURCES: [LimitedResource, string][] = [
  ['projects', 'Active projects'],
  ['members', 'Members'],
  ['links', 'Active links'],
  ['workspaces', 'Workspaces'],
];

export function PlanUsage({ status }: { status: PlanStatus }): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="section">
          {status.plan === 'pro' ? 'Pro plan' : 'Free plan'}
        </Text>
        <Text color="textSecondary">{describePlan(status)}</Text>
      </View>
      {RESOURCES.map(([resource, label]) => {
        const usedCount = status.usage[resource];
        const limit = status.limits[resource];
        const isExceeded = limit !== null && usedCount > limit;
        return (
          <View key={resource} style={styles.resource}>
            <View style={styles.labels}>
              <Text>{label}</Text>
              <Text weight={600} color={isExceeded ? 'danger' : 'text'} isTabular>
                {limit === null ? `${usedCount} · no limit` : `${usedCount} of ${limit}`}
              </Text>
            </View>
            {limit !== null && (
              <ProgressBar label={label} fraction={usedCount / limit} color={isExceeded ? 'danger' : 'accent'} />
            )}
          </View>
        );
      })}
    </Card>
  );
}

export function PlanUsageSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" aria-busy>
      <Card style={styles.card}>
        <Skeleton width="35%" height={22} />
        <Skeleton width="70%" height={14} />
        {RESOURCES.map(([resource]) => (
          <View key={resource} style={styles.resource}>
            <Skeleton width="40%" height={18} />
            <Skeleton height={6} />
          </View>
        ))}
      </Card>
    </View>
  );
}

function describePlan({ plan, purchase }: PlanStatus): string {
  if (!purchase) return plan === 'pro' ? 'Every feature, with no limits.' : 'Every feature, within these limits.';
  const date = formatDate(getLocalDate(purchase.expires_at), 'long');
  if (purchase.status === 'expired') return `Pro ended on ${date}. Everything that you made stays available.`;
  return purchase.auto_renews ? `Renews on ${date}.` : `Cancelled. Pro lasts until ${date}.`;
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  resource: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
