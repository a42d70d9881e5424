import { LINK_LIFE_S, signedLink } from '@/services/files';
import { SECOND } from '@domain/time';
import { useRead } from './data';

const USABLE_FOR = (LINK_LIFE_S * SECOND) / 2;

/** In the private bucket, or on this phone. */
export type FilePlace = { path: string } | { uri: string };

export function useFileLink(place: FilePlace) {
  const path = 'path' in place ? place.path : '';
  const { data, error, refetch } = useRead(['file-link', path], () => signedLink(path), {
    enabled: path !== '',
    staleTime: USABLE_FOR,
    gcTime: USABLE_FOR,
    meta: { fleeting: true },
  });
  return { uri: 'uri' in place ? place.uri : data, error, refetch };
}
