import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import {
  acceptDocument,
  contentTypeOf,
  DOCUMENT_TYPES,
  extensionOf,
  MOST_FILES,
  type PickedFile,
} from '@domain/attachments';
import { Refusal } from '@domain/refusal';
import { newId } from './ids';
import { shrinkPhoto } from './photos';

/** Enough to read a receipt. */
const PHOTO_PX = 1600;

const unreadable = () => Promise.reject(new Refusal('photo_unreadable'));

// One at a time, since a cheap phone has the memory for only one full-size photo.
async function shrunk({ assets }: ImagePickerResult) {
  const photos: PickedFile[] = [];
  for (const asset of assets ?? []) {
    const uri = await shrinkPhoto(asset, PHOTO_PX).catch(unreadable);
    photos.push({ id: newId(), kind: 'photo', name: 'photo.jpg', uri });
  }
  return photos;
}

/** Each gives no files when the user backs out, and a Refusal for one that cannot be attached. */
export const pickFrom = {
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
    return shrunk(await launchCameraAsync());
  },

  // The system's own picker, which needs no permission.
  gallery: () =>
    launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: MOST_FILES }).then(
      shrunk,
      unreadable,
    ),

  async document(extensions = [...DOCUMENT_TYPES.keys()], wrongType = new Refusal('file_type')) {
    const type = extensions.map((extension) => contentTypeOf(`.${extension}`));
    const { assets } = await getDocumentAsync({ type });
    if (assets?.some(({ name }) => !extensions.includes(extensionOf(name)))) throw wrongType;
    return (assets ?? []).map((asset): PickedFile => ({
      id: newId(),
      kind: 'document',
      name: acceptDocument(asset),
      sizeBytes: asset.size,
      uri: asset.uri,
    }));
  },
};

export type FileSource = keyof typeof pickFrom;
