import { Button, Inline, type IconName } from '@/components/kit';
import { View } from 'react-native';
import { type FileSource, pickFrom } from '@/device/pickers';
import { useT } from '@/locales';
import type { PickedFile } from '@domain/attachments';

const ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  gallery: 'images-outline',
  document: 'document-attach-outline',
};

interface Props {
  sources: FileSource[];
  /** The first of them is the screen's main action. */
  main?: boolean;
  onPick: (picking: Promise<PickedFile[]>) => Promise<unknown>;
}

export function PickButtons({ sources, main, onPick }: Props) {
  const t = useT();
  return (
    <Inline gap={1} style={{ flexWrap: 'wrap' }}>
      {sources.map((source, index) => (
        <View key={source} style={{ flexGrow: 1 }}>
          <Button
            compact={!main}
            look={main && index === 0 ? 'primary' : 'outline'}
            icon={ICONS[source]}
            label={t(`attachments.from.${source}`)}
            onPress={() => onPick(pickFrom[source]())}
          />
        </View>
      ))}
    </Inline>
  );
}
