import { LINK_LIFE_S, signedLink } from '@/services/files';
import { SECOND } from '@domain/time';
import { useRead } from './data';

const USABLE_FOR = (LINK_LIFE_S * SECOND) / 2;

export const useFileLink = (path: string) =>
  useRead(['file-link', path], () => signedLink(path), {
    staleTime: USABLE_FOR,
    gcTime: USABLE_FOR,
    meta: { fleeting: true },
  });
