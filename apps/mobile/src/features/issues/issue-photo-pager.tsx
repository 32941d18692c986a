import { COLORS } from '@site-inspection/design/tokens';
import type { LinkedPhoto } from '@site-inspection/domain/project-content';
import type { Markup } from '@site-inspection/domain/records/markup';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { OverlayTag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';
import { MarkedPhoto } from '../photos/marked-photo';
import { useProject } from '../projects/project-context';

interface IssuePhotoPagerProps {
  linkedPhotos: readonly LinkedPhoto[];
  markups: readonly Markup[];
  height: number;
  /** The height of the bar that lies over the pager. A marked-up photo stays below it. */
  barHeight: number;
}

export function IssuePhotoPager({ linkedPhotos, markups, height, barHeight }: IssuePhotoPagerProps): ReactNode {
  const { projectPath } = useProject();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const shapesByPhotoId = useMemo(() => new Map(markups.map((markup) => [markup.photo_id, markup.shapes])), [markups]);

  function renderPage({ item: { photo, issue }, index }: { item: LinkedPhoto; index: number }): ReactElement {
    const shapes = shapesByPhotoId.get(photo.id) ?? [];
    // Cropping, or the bar's buttons, could hide a label or an arrow.
    const isMarkedUp = shapes.length > 0;
    return (
      <Touchable
        aria-label={`Open photo ${index + 1} of ${linkedPhotos.length}`}
        onPress={() => router.navigate(`${projectPath}/photo/${photo.id}?issueId=${issue.id}`)}
        style={{ width, height, paddingTop: isMarkedUp ? barHeight : 0 }}
      >
        <MarkedPhoto
          photo={photo}
          shapes={shapes}
          size="preview"
          fit={isMarkedUp ? 'contain' : 'cover'}
          style={styles.photo}
        />
      </Touchable>
    );
  }

  return (
    <View style={{ height, backgroundColor: COLORS.dark.background }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={linkedPhotos}
        renderItem={renderPage}
        keyExtractor={({ photo }) => photo.id}
        getItemLayout={(_items, index) => ({ index, length: width, offset: index * width })}
        initialNumToRender={1}
        windowSize={3}
        onScroll={({ nativeEvent }) => setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
      />
      {linkedPhotos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <OverlayTag label={`${Math.min(pageIndex + 1, linkedPhotos.length)} / ${linkedPhotos.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  counter: { position: 'absolute', right: 12, bottom: 12, pointerEvents: 'none' },
});
