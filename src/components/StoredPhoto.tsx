import { useState } from 'react';
import { View } from 'react-native';
import { theme } from '@/theme';
import { PhotoViewer } from './attachments/PhotoViewer';
import { Thumbnail } from './attachments/Thumbnail';

/** A thumbnail of a photo in the private bucket, which opens to fill the screen. */
export function StoredPhoto({ path, label }: { path: string; label: string }) {
  const [open, setOpen] = useState(false);
  return (
    <View style={{ width: theme.target }}>
      <Thumbnail key={path} photo={{ path }} label={label} onPress={() => setOpen(true)} />
      {open && <PhotoViewer photo={{ path }} title={label} onClose={() => setOpen(false)} />}
    </View>
  );
}
