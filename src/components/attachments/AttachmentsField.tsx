import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton, IconDisc, Stack, Touch } from '@/components/kit';
import { type FieldProps, Labelled, useField } from '@/components/kit/form';
import { describeError, useT } from '@/locales';
import { theme } from '@/theme';
import type { PickedFile } from '@domain/attachments';
import { DocumentRow } from './DocumentRow';
import { PhotoViewer } from './PhotoViewer';
import { PickButtons } from './PickButtons';
import { Thumbnail, Tiles } from './Thumbnail';

/** Holds `pickedFiles`, which the form hands to `useAttach` when it saves. */
export function AttachmentsField<Values extends FieldValues>({
  label,
  hint,
  photosOnly,
  ...field
}: FieldProps<Values> & { photosOnly?: boolean }) {
  const t = useT();
  const { value, onChange, problem } = useField(field);
  const [refusal, setRefusal] = useState<string>();
  const [viewed, setViewed] = useState<PickedFile>();
  const files: PickedFile[] = value;
  const remove = (file: PickedFile) => onChange(files.filter(({ id }) => id !== file.id));

  function add(picking: Promise<PickedFile[]>) {
    setRefusal(undefined);
    return picking.then(
      (picked) => onChange([...files, ...picked]),
      (error) => setRefusal(describeError(t, error)),
    );
  }

  return (
    <Labelled label={label} hint={hint} problem={refusal ?? problem}>
      <Stack gap={1}>
        <Tiles
          items={files.filter(({ kind }) => kind === 'photo')}
          tile={(photo, index) => {
            const name = t('attachments.photo', { number: index + 1 });
            return (
              <>
                <Thumbnail photo={photo} label={name} onPress={() => setViewed(photo)} />
                <Touch
                  aria-label={t('attachments.remove', { name })}
                  onPress={() => remove(photo)}
                  style={styles.corner}
                >
                  <IconDisc name="close" size={28} />
                </Touch>
              </>
            );
          }}
        />
        {files
          .filter(({ kind }) => kind === 'document')
          .map((file) => (
            <DocumentRow key={file.id} file={file}>
              <IconButton
                look="plain"
                icon="close"
                label={t('attachments.remove', { name: file.name })}
                onPress={() => remove(file)}
              />
            </DocumentRow>
          ))}
        <PickButtons
          sources={photosOnly ? ['camera', 'gallery'] : ['camera', 'gallery', 'document']}
          onPick={add}
        />
      </Stack>
      {viewed && <PhotoViewer photo={viewed} title={label} onClose={() => setViewed(undefined)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: theme.target,
    height: theme.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
