import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/progress';

const CARD_COUNT = 3;

export function LinkListSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_value, index) => (
        <Card key={index}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="75%" height={12} />
          <Skeleton width="35%" height={24} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 } });
