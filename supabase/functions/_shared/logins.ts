import { resultOf, service } from './clients.ts';

/** Safe to repeat. */
export async function deleteLogin(id: string) {
  const { error } = await service.auth.admin.deleteUser(id);
  if (error && error.status !== 404) throw error;
}

/** The login of an address that an admin invites, made if there is none. */
export async function invitedLogin(actor: string, companyId: string, email: string) {
  const [existing] = await resultOf(
    service.rpc('find_invited_login', { p_actor: actor, p_company: companyId, p_email: email }),
  );
  if (existing?.confirmed) return existing.id;

  // Whoever registered this address never proved that it is theirs.
  if (existing) await deleteLogin(existing.id);
  const { data, error } = await service.auth.admin.createUser({ email, email_confirm: true });
  if (error) throw error;
  return data.user.id;
}
