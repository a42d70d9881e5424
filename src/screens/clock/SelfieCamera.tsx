import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button, Cover, Empty, Screen, Spinner, Text } from '@/components/kit';
import { takePicture } from '@/device/camera';
import { shrinkPhoto } from '@/device/photos';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import { useT } from '@/locales';
import { theme } from '@/theme';

const SELFIE_PX = 720;

interface Props {
  photo: string | null;
  onChange: (uri: string | null) => void;
  onClose: () => void;
}

export function SelfieCamera({ photo, onChange, onClose }: Props) {
  const t = useT();
  const camera = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const isUnavailable = state === 'broken' || permission?.granted === false;

  async function takeSelfie() {
    if (!camera.current) return;
    onChange(await shrinkPhoto(await takePicture(camera.current), SELFIE_PX));
    setState('starting');
  }

  function leaveForSettings() {
    onClose();
    return openSystemSettings();
  }

  const footer = photo ? (
    <>
      <Button label={t('clock.selfie.use')} onPress={onClose} />
      <Button look="outline" label={t('clock.selfie.discard')} onPress={() => onChange(null)} />
    </>
  ) : isUnavailable ? (
    <Button label={t('clock.selfie.skip')} onPress={onClose} />
  ) : (
    <Button
      icon="camera"
      label={t('clock.selfie.take')}
      disabled={state !== 'ready'}
      onPress={takeSelfie}
    />
  );

  return (
    <Cover title={t('clock.selfie.title')} onClose={onClose}>
      <Screen
        title={t('clock.selfie.title')}

        width="form"
        footer={footer}
      >
        {photo ? (
          <Image
            accessibilityLabel={t('clock.selfie.title')}
            source={{ uri: photo }}
            style={styles.frame}
          />
        ) : isUnavailable ? (
          <Empty
            icon="camera-outline"
            title={t('clock.selfie.noCamera')}
            text={t('clock.selfie.noCameraHelp')}
            action={
              canOpenSystemSettings
                ? { label: t('common.openSettings'), onPress: leaveForSettings }
                : undefined
            }
          />
        ) : permission ? (
          <View style={styles.frame}>
            <CameraView
              ref={camera}
              facing="front"
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setState('ready')}
              onMountError={() => setState('broken')}
            />
          </View>
        ) : (
          <Spinner />
        )}
        <Text kind="hint" center>
          {t('clock.selfie.hint')}
        </Text>
      </Screen>
    </Cover>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 4 / 5,
    maxHeight: 520,
    overflow: 'hidden',
    borderRadius: theme.radius.feature,
    backgroundColor: theme.colors.primary,
  },
});
