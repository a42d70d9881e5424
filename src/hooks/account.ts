import { useState } from 'react';
import { beginSession, openCompany } from '@/context/session';
import { languageKey } from '@/db/account';
import { transact } from '@/db/store';
import { newId } from '@/device/ids';
import { i18n, type Language } from '@/locales';
import {
  chooseBreak,
  createCompany,
  fetchCompanySettings,
  fetchDeletionRequest,
  fetchSetUp,
  requestDeletion,
  updateCompany,
  updateProfile,
  withdrawDeletionRequest,
} from '@/services/account';
import { signInWithCode, signInWithPassword } from '@/services/auth';
import { syncState } from '@/sync/sync';
import type { CompanySettingsForm, NewCompany, Profile } from '@domain/account';
import { Unreachable } from '@domain/refusal';
import { useRead, useWrite } from './data';

export type { CompanySettings } from '@/services/account';

export { mailCode, setPassword } from '@/services/auth';

export async function enterWithPassword({ email, password }: { email: string; password: string }) {
  const userId = await signInWithPassword(email, password);
  await beginSession({ userId, email, creatingCompany: false });
}

export async function enterWithCode(email: string, code: string, creatingCompany: boolean) {
  await beginSession({ userId: await signInWithCode(email, code), email, creatingCompany });
}

export async function syncOrThrow() {
  if (!(await syncState())) throw new Unreachable();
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
    await syncState();
  });

export async function chooseLanguage(language: Language) {
  await i18n.changeLanguage(language);
  await transact(async (tx) => tx.set(languageKey, language));
}

export const useCompanySettings = () => useRead(['companySettings'], fetchCompanySettings);

export const useUpdateCompany = () =>
  useWrite(async (form: CompanySettingsForm, { companyId }) => {
    await updateCompany(companyId, form);
    await syncState();
  });

export const useChooseBreak = () =>
  useWrite((minutes: number, { companyId }) => chooseBreak(companyId, minutes));

/** Which of a new company's first steps are done. */
export const useSetUp = () => useRead(['setUp'], fetchSetUp);

export function useDeletionRequest() {
  return {
    query: useRead(['deletionRequest'], fetchDeletionRequest),
    request: useWrite((_: void, { companyId }) => requestDeletion(companyId)),
    withdraw: useWrite((_: void, { companyId }) => withdrawDeletionRequest(companyId)),
  };
}
