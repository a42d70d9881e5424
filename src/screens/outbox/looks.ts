import type { ComponentType } from 'react';
import type { IconName } from '@/components/kit';
import type { KindName, Queued } from '@/hooks/outbox';
import { ClockInEditor } from './ClockInEditor';

interface Look<Name extends KindName = KindName> {
  icon: IconName;
  detail?: (item: Queued<Name>) => string | undefined;
  Editor?: ComponentType<{ item: Queued<Name>; onClose: () => void }>;
}

const LOOKS: { [Name in KindName]?: Look<Name> } = {
  clockIn: {
    icon: 'log-in-outline',
    detail: ({ payload }) => payload.project?.name,
    Editor: ClockInEditor,
  },
  clockOut: { icon: 'log-out-outline' },
  selfie: { icon: 'camera-outline' },
};

/** How a queued item is shown, and edited once it has been refused. */
export const lookOf = (item: Queued) =>
  (LOOKS[item.kind] ?? { icon: 'cloud-upload-outline' }) as Look;
