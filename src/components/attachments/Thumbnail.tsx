import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Touch } from '@/components/kit';
import { type FilePlace, useFileLink } from '@/hooks/files';
import { theme } from '@/theme';

interface Props {
  photo: FilePlace;
  label: string;
  onPress: () => void;
  /** Upright and with nothing cropped, for a paper that has to be read. */
  whole?: boolean;
}

/** A square as wide as the room that it is given. */
export function Thumbnail({ photo, label, onPress, whole }: Props) {
  const link = useFileLink(photo);
  // A renewed link would download the same photo again, on the user's data.
  const [loaded, setLoaded] = useState<string>();
  const uri = loaded ?? link.uri;
  return (
    <Touch aria-label={label} onPress={onPress} style={[styles.square, whole && styles.upright]}>
      <Icon name="image-outline" />
      {uri !== undefined && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          resizeMode={whole ? 'contain' : 'cover'}
          onLoad={() => setLoaded(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touch>
  );
}

export function Tiles<Item extends { id: string }>({
  items,
  tile,
  large,
}: {
  items: Item[];
  large?: boolean;
  tile: (item: Item, index: number) => ReactNode;
}) {
  if (items.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {items.map((item, index) => (
        <View key={item.id} style={[styles.tile, large && styles.large]}>
          {tile(item, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.divider,
  },
  upright: { aspectRatio: 3 / 4 },
  large: { width: '100%', maxWidth: '100%' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.space(0.5) },
  tile: { width: '33.33%', maxWidth: 180, padding: theme.space(0.5) },
});
