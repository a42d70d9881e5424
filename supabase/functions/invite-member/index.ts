import { resultOf, service } from '../_shared/clients.ts';
import { type Invitation, invitation } from '../_shared/domain/members.ts';
import { DEFAULT_PERMISSIONS } from '../_shared/domain/permissions.ts';
import { serveAction } from '../_shared/serve.ts';

async function loginFor({ companyId, email }: Invitation, actor: string) {
  const [existing] = await resultOf(
    service.rpc('find_invited_login', { p_actor: actor, p_company: companyId, p_email: email }),
  );
  if (existing?.confirmed) return existing.id;

  // Whoever registered this address never proved that it is theirs.
  if (existing) {
    const { error } = await service.auth.admin.deleteUser(existing.id);
    if (error) throw error;
  }
  const { data, error } = await service.auth.admin.createUser({ email, email_confirm: true });
  if (error) throw error;
  return data.user.id;
}

serveAction(invitation, async (input, actor) =>
  resultOf(
    service.rpc('add_member', {
      p_actor: actor,
      p_company: input.companyId,
      p_id: input.id,
      p_login: await loginFor(input, actor),
      p_name: input.name,
      p_email: input.email,
      p_phone: input.phone,
      p_role: input.role,
      p_permissions: [...DEFAULT_PERMISSIONS[input.role]],
    }),
  ),
);
