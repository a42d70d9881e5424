import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  ConfirmSheet,
  Divider,
  IconButton,
  Inline,
  Stepper,
  toast,
  Touch,
} from '@/components/kit';
import {
  openDocument,
  type QueuedFile,
  type ShownFile,
  useFilesOf,
  useRemoveAttachment,
  useUploadShare,
} from '@/hooks/attachments';
import { describeError, useT } from '@/locales';
import { useFormat } from '@/locales/format';
import { theme } from '@/theme';
import type { Attachment } from '@domain/attachments';
import { DocumentRow } from './DocumentRow';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail, Tiles } from './Thumbnail';

function UploadBadge({ file }: { file: QueuedFile }) {
  const t = useT();
  const share = useUploadShare(file.id);
  if (file.refusal) return <Badge tone="bad" label={t('outbox.refused')} />;
  if (share === undefined) return <Badge tone="warning" label={t('outbox.waiting')} />;
  return <Badge icon="cloud-upload-outline" label={`${Math.floor(share * 100)}%`} />;
}

export function StoredDocument({ file, detail }: { file: Attachment; detail?: string }) {
  const t = useT();
  const [isOpening, setOpening] = useState(false);

  async function open() {
    setOpening(true);
    await openDocument(file).catch((error) => toast(describeError(t, error), 'error'));
    setOpening(false);
  }

  return (
    <Touch
      aria-label={t('attachments.open', { name: file.name })}
      disabled={isOpening}
      onPress={open}
      style={{ flex: 1 }}
    >
      <DocumentRow file={file} detail={detail} />
    </Touch>
  );
}

function RemoveButton({ file }: { file: Attachment }) {
  const t = useT();
  const remove = useRemoveAttachment();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        look="plain"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t(`attachments.deleteTitle.${file.kind}`, { name: file.name })}
          text={t('attachments.deleteHelp')}
          action={{ label: t('attachments.confirmDelete'), onPress: () => remove(file) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface Props {
  files: ShownFile[];
  mayRemove?: (file: Attachment) => boolean;
  /** Each photo takes the whole width, so that a receipt can be read without opening it. */
  large?: boolean;
}

/** Photos as tiles that open to fill the screen, then documents as rows. */
export function Gallery({ files, mayRemove, large }: Props) {
  const t = useT();
  const format = useFormat();
  const [viewedId, view] = useState<string>();
  if (files.length === 0) return null;

  const photos = files.filter(({ kind }) => kind === 'photo');
  const documents = files.filter(({ kind }) => kind === 'document');
  const position = photos.findIndex(({ id }) => id === viewedId);
  const viewed = photos[position];
  const origin = (file: ShownFile) =>
    'path' in file ? `${file.by.name} · ${format.dateTime(file.at)}` : t('outbox.savedOnPhone');
  const removal = (file: ShownFile) =>
    'path' in file && mayRemove?.(file) && <RemoveButton file={file} />;

  return (
    <View>
      <Tiles
        items={photos}
        large={large}
        tile={(photo, index) => (
          <>
            <Thumbnail
              photo={photo}
              whole={large}
              label={t('attachments.photo', { number: index + 1 })}
              onPress={() => view(photo.id)}
            />
            {'uri' in photo && (
              <View style={styles.overTile}>
                <UploadBadge file={photo} />
              </View>
            )}
          </>
        )}
      />
      {documents.map((file, index) => (
        <View key={file.id}>
          {index > 0 && <Divider />}
          {'uri' in file ? (
            <DocumentRow file={file}>
              <UploadBadge file={file} />
            </DocumentRow>
          ) : (
            <Inline gap={0}>
              <StoredDocument file={file} detail={origin(file)} />
              {removal(file)}
            </Inline>
          )}
        </View>
      ))}
      {viewed && (
        <PhotoViewer
          photo={viewed}
          title={t('attachments.photo', { number: position + 1 })}
          subtitle={origin(viewed)}
          actions={removal(viewed)}
          footer={
            photos.length > 1 && (
              <Stepper
                label={t('attachments.position', { number: position + 1, total: photos.length })}
                onStep={(step) => view(photos.at((position + step) % photos.length)?.id)}
              />
            )
          }
          onClose={() => view(undefined)}
        />
      )}
    </View>
  );
}

/** A parent's files, with those that still wait on this phone. Nothing if it has none. */
export function Attachments({ parentId, stored }: { parentId: string; stored: Attachment[] }) {
  return <Gallery files={useFilesOf(parentId, stored)} />;
}

const styles = StyleSheet.create({
  overTile: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: theme.space(1),
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
