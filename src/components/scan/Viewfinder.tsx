import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Empty, IconButton, Spinner, Text } from '@/components/kit';
import { loadDecoder } from '@/device/decoder';
import { canOpenSystemSettings, openSystemSettings } from '@/device/system-settings';
import { useT } from '@/locales';
import { theme } from '@/theme';

const CODES: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'itf14',
    'qr',
    'datamatrix',
  ],
};

interface Props {
  /** Called for every frame that shows a code. */
  onSeen: (text: string) => void;
  onLeave: () => void;
}

export function Viewfinder({ onSeen, onLeave }: Props) {
  const t = useT();
  const [permission] = useCameraPermissions({ request: true });
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const isAllowed = permission?.granted;

  useEffect(() => {
    if (!isAllowed) return;
    loadDecoder().then(
      () => setState('ready'),
      () => setState('broken'),
    );
  }, [isAllowed]);

  function leaveForSettings() {
    onLeave();
    return openSystemSettings();
  }

  if (isAllowed === false || state === 'broken') {
    return (
      <Card feature>
        <Empty
          icon="videocam-off-outline"
          title={t('stock.scan.noCamera')}
          text={t(isAllowed ? 'stock.scan.brokenHelp' : 'stock.scan.deniedHelp')}
          action={
            canOpenSystemSettings && !isAllowed
              ? { label: t('common.openSettings'), onPress: leaveForSettings }
              : undefined
          }
        />
      </Card>
    );
  }

  return (
    <>
      <View style={styles.frame}>
        {state === 'starting' ? (
          <Spinner />
        ) : (
          <>
            <CameraView
              testID="scanner"
              facing="back"
              enableTorch={torch}
              barcodeScannerSettings={CODES}
              onBarcodeScanned={({ data }) => onSeen(data)}
              onMountError={() => setState('broken')}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.target} />
            <View style={styles.torch}>
              <IconButton
                look={torch ? 'accent' : 'primary'}
                icon={torch ? 'flashlight' : 'flashlight-outline'}
                label={t(torch ? 'stock.scan.torchOff' : 'stock.scan.torchOn')}
                onPress={() => setTorch(!torch)}
              />
            </View>
          </>
        )}
      </View>
      <Text kind="hint" center>
        {t('stock.scan.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 340,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.feature,
    backgroundColor: theme.colors.border,
  },
  target: {
    width: '78%',
    height: 170,
    borderWidth: 3,
    borderRadius: theme.radius.card,
    borderColor: theme.colors.accent,
  },
  torch: { position: 'absolute', bottom: theme.space(2) },
});
