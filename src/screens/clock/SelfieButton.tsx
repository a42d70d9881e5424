import { useState } from 'react';
import { Image } from 'react-native';
import { IconButton, Touch } from '@/components/kit';
import { useT } from '@/locales';
import { SelfieCamera } from './SelfieCamera';

const SIZE = 56;

export function SelfieButton({
  photo,
  onChange,
}: {
  photo: string | null;
  onChange: (uri: string | null) => void;
}) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {photo ? (
        <Touch aria-label={t('clock.selfie.change')} onPress={() => setOpen(true)}>
          <Image
            source={{ uri: photo }}
            style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
          />
        </Touch>
      ) : (
        <IconButton
          icon="camera-outline"
          size={SIZE}
          label={t('clock.selfie.add')}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <SelfieCamera photo={photo} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
