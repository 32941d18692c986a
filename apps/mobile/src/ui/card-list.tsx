import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { FLOATING_BUTTON_CLEARANCE } from './icon-button';
import { Touchable } from './touchable';
import { useRefreshControl } from './use-refresh-control';

interface CardListProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
  /** A floating button. */
  action?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

/** The body of a tab that lists TouchableCards. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  onRefresh,
  action,
}: CardListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <View style={styles.body}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderCard(item)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {action && <Button {...action} shape="floating" style={styles.action} />}
    </View>
  );
}

/** Its children are laid out in a row. */
export function TouchableCard({ onPress, children }: { onPress: () => void; children: ReactNode }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Card style={styles.card}>{children}</Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { marginTop: 8 },
  card: { flexDirection: 'row', padding: 14 },
  action: { position: 'absolute', right: SCREEN_MARGIN, bottom: SCREEN_MARGIN },
});
