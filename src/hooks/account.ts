import { useState } from 'react';
import { beginSession, openCompany } from '@/context/session';
import { languageKey } from '@/db/account';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import { i18n, type Language } from '@/locales';
import { createCompany, updateProfile } from '@/services/account';
import { signInWithCode, signInWithPassword } from '@/services/auth';
import { sync } from '@/sync/sync';
import type { NewCompany, Profile } from '@domain/account';
import { Unreachable } from '@domain/refusal';
import { useWrite } from './data';

export { mailCode, setPassword } from '@/services/auth';

export async function enterWithPassword({ email, password }: { email: string; password: string }) {
  const userId = await signInWithPassword(email, password);
  await beginSession({ userId, email, creatingCompany: false });
}

export async function enterWithCode(email: string, code: string, creatingCompany: boolean) {
  await beginSession({ userId: await signInWithCode(email, code), email, creatingCompany });
}

export async function syncOrThrow() {
  if (!(await sync())) throw new Unreachable();
}

export function useCreateCompany() {
  const [id] = useState(newId);
  return async (company: NewCompany) => {
    await createCompany(id, company);
    await syncOrThrow();
    await openCompany(id);
  };
}

export const useUpdateProfile = () =>
  useWrite(async (profile: Profile, { companyId }) => {
    await updateProfile(companyId, profile);
    await sync();
  });

export async function chooseLanguage(language: Language) {
  await i18n.changeLanguage(language);
  await transact(async (tx) => tx.set(languageKey, language));
}
