import { formatCount } from '@site-inspection/domain/format-text';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../services/context';
import { ActionSheet } from '../../ui/action-sheet';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { useAction } from '../../ui/use-action';
import { sharePhotos } from './share-unsent';
import type { UnsentItem } from './use-unsent-work';

/** The header's menu for all of "Not sent", because one rejection can affect every photo of a visit. */
export function NotSentActions({ items }: { items: readonly UnsentItem[] }): ReactNode {
  const services = useServices();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A copy of the list, so that an item rejected during the confirmation is not discarded unseen.
  const [itemsToDiscard, setItemsToDiscard] = useState<readonly UnsentItem[] | null>(null);
  const photos = items.filter(({ item }) => item.table === 'photos' && item.operation === 'create');
  const sharing = useAction(() => sharePhotos(services, photos));
  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet
          title={`${items.length} not sent`}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            photos.length > 0 && {
              icon: Share,
              label: `Share ${formatCount(photos.length, 'photo')}`,
              onPress: sharing.run,
            },
            { icon: Trash, label: 'Discard all', isDestructive: true, onPress: () => setItemsToDiscard(items) },
          ]}
        />
      )}
      {itemsToDiscard && (
        <ConfirmSheet
          title={`Discard ${formatCount(itemsToDiscard.length, 'item')}?`}
          message="Work in “Not sent” exists only on this phone. This can’t be undone."
          confirmLabel="Discard"
          onConfirm={() => Promise.all(itemsToDiscard.map(({ client, item }) => client.discardNotSent(item)))}
          onClose={() => setItemsToDiscard(null)}
        />
      )}
    </>
  );
}
