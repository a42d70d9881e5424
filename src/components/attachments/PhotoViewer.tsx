import { type ReactNode, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { Cover, Empty, Fill, IconButton, Screen, Spinner } from '@/components/kit';
import { type FilePlace, useFileLink } from '@/hooks/files';
import { useT } from '@/locales';
import { theme } from '@/theme';

const CLOSE_UP = 2.5;

function WholePhoto({ photo, label, scale }: { photo: FilePlace; label: string; scale: number }) {
  const t = useT();
  const { uri, error, refetch } = useFileLink(photo);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [broken, setBroken] = useState<string>();

  if (uri ? uri === broken : error) {
    const retry = () => refetch().then(() => setBroken(undefined));
    return (
      <Empty
        icon="image-outline"
        title={t('common.noPhoto')}
        text={t('common.noPhotoHelp')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!uri) return <Spinner />;
  return (
    <Fill style={styles.backdrop} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView tabIndex={0} maximumZoomScale={CLOSE_UP}>
        <ScrollView tabIndex={0} horizontal>
          <Image
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            onError={() => setBroken(uri)}
            style={{ width: room.width * scale, height: room.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </Fill>
  );
}

interface Props {
  photo: FilePlace;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

export function PhotoViewer({ photo, actions, onClose, ...screen }: Props) {
  const t = useT();
  const [isCloseUp, setCloseUp] = useState(false);
  return (
    <Cover title={screen.title} onClose={onClose}>
      <Screen
        fill
        width="full"
        {...screen}
        actions={
          <>
            {actions}
            <IconButton
              icon={isCloseUp ? 'contract-outline' : 'expand-outline'}
              label={t(isCloseUp ? 'attachments.zoomOut' : 'attachments.zoomIn')}
              onPress={() => setCloseUp(!isCloseUp)}
            />
          </>
        }
      >
        <WholePhoto photo={photo} label={screen.title} scale={isCloseUp ? CLOSE_UP : 1} />
      </Screen>
    </Cover>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: theme.colors.primary } });
