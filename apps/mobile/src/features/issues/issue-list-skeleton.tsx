import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRowSkeleton } from '../../ui/chip';
import { ListSkeleton, Skeleton } from '../../ui/progress';

export function IssueListSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.views}>
        <Skeleton height={44} radius={RADII.field} />
      </View>
      <ChipRowSkeleton />
      <ListSkeleton rowCount={5} thumbnailSize={72} />
    </>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 } });
