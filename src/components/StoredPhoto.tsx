import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Cover, Empty, IconDisc, Screen, Spinner, Touch } from '@/components/kit';
import { useFileLink } from '@/hooks/files';
import { useT } from '@/locales';
import { theme } from '@/theme';

/** A thumbnail of a photo in the private bucket, which opens to fill the screen. */
export function StoredPhoto({ path, label }: { path: string; label: string }) {
  const t = useT();
  const { data: uri, error, refetch } = useFileLink(path);
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touch aria-label={label} onPress={() => setOpen(true)}>
        {uri ? (
          <Image source={{ uri }} style={styles.thumbnail} />
        ) : (
          <IconDisc name="image-outline" tone="neutral" size={theme.target} />
        )}
      </Touch>
      {open && (
        <Cover title={label} onClose={() => setOpen(false)}>
          <Screen fill title={label}>
            {uri ? (
              <Image
                accessibilityLabel={label}
                source={{ uri }}
                resizeMode="contain"
                style={styles.whole}
              />
            ) : error ? (
              <Empty
                icon="image-outline"
                title={t('common.noPhoto')}
                text={t('common.noPhotoHelp')}
                action={{ label: t('common.retry'), onPress: refetch }}
              />
            ) : (
              <Spinner />
            )}
          </Screen>
        </Cover>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: theme.target, height: theme.target, borderRadius: theme.radius.field },
  whole: { flex: 1, margin: theme.space(2) },
});
