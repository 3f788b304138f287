import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GalleryEntry } from '../../domain/media';
import { MediaTile } from './MediaTile';

interface MediaGridProps {
  entries: GalleryEntry[];
  columnCount: number;
  /** With more entries than this, the last tile shows their number and opens the gallery. */
  maxTileCount?: number;
}

export function MediaGrid({
  entries,
  columnCount,
  maxTileCount = entries.length,
}: MediaGridProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {entries.slice(0, maxTileCount).map((entry, index) => {
        const { id, orderId } = entry;
        const isOverflowTile = index === maxTileCount - 1 && entries.length > maxTileCount;
        return (
          <View key={id} style={{ width: `${100 / columnCount}%` }} className="p-1">
            <MediaTile
              entry={entry}
              hiddenCount={isOverflowTile ? entries.length - index : 0}
              onPress={() =>
                isOverflowTile
                  ? navigation.navigate('MediaGallery', { orderId })
                  : navigation.navigate('MediaViewer', { orderId, mediaId: id })
              }
            />
          </View>
        );
      })}
    </View>
  );
}
