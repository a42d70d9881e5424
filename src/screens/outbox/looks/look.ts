import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit';
import type { KindName, Queued } from '@/hooks/outbox';
import type { WordKey } from '@/locales';

/** How a queued item is shown, and edited once it has been refused. */
export interface Look<Name extends KindName = KindName> {
  icon: IconName;
  title: WordKey;
  detail?: (item: Queued<Name>) => string | undefined;
  Editor?: ComponentType<{ item: Queued<Name>; onClose: () => void }>;
  /** In place of an editor, for an item that its ordinary form can edit. */
  editPath?: (item: Queued<Name>) => string;
}

export type Looks = { [Name in KindName]?: Look<Name> };
