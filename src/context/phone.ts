import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import {
  type Identity,
  identityKey,
  languageKey,
  type SignOutReason,
  signOutReasonKey,
} from '@/db/account';
import { steadyClockKey } from '@/db/clock';
import { type PhoneShift, shiftKey } from '@/db/shift';
import { read, storeStatus } from '@/db/store';
import { i18n } from '@/locales';
import type { Queued } from '@/sync/kinds';
import { unsentActions } from '@/sync/queue';

interface Phone {
  identity: Identity | null;
  signOutReason: SignOutReason | null;
  shift: PhoneShift | null;
  unsent: Queued[];
  clockCorrection: number;
}

/** What this phone has stored, mirrored for screens. Storage stays the one source of truth. */
export const usePhone = create<Phone>(() => ({
  identity: null,
  signOutReason: null,
  shift: null,
  unsent: [],
  clockCorrection: 0,
}));

async function readPhone(): Promise<Phone> {
  const [identity, signOutReason, clock] = await Promise.all([
    read(identityKey),
    read(signOutReasonKey),
    read(steadyClockKey),
  ]);
  const [shift, unsent] = identity
    ? await Promise.all([read(shiftKey(identity.userId)), unsentActions(identity.userId)])
    : [null, []];
  return { identity, signOutReason, shift, unsent, clockCorrection: clock?.correction ?? 0 };
}

let readings = 0;
let shown = 0;

async function mirror() {
  const reading = ++readings;
  const phone = await readPhone();
  if (reading < shown) return;
  shown = reading;
  usePhone.setState((before) => replaceEqualDeep(before, phone), true);
}

export async function loadPhone() {
  const [language] = await Promise.all([read(languageKey), mirror()]);
  if (language) await i18n.changeLanguage(language);
}

export const keepPhoneMirrored = () => storeStatus.subscribe(() => void mirror());
