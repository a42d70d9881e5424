import { useState } from 'react';
import { Button } from '@/components/kit';
import { ReasonSheet } from './ReasonSheet';

interface Props {
  label: string;
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: (reason: string) => Promise<unknown>;
}

/** Undoes something, once it has been told why. */
export function ReasonButton({ label, confirmLabel, ...sheet }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button compact look="danger" label={label} onPress={() => setAsking(true)} />
      {isAsking && <ReasonSheet {...sheet} label={confirmLabel} onClose={() => setAsking(false)} />}
    </>
  );
}
