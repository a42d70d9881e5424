import { resultOf, service } from '../_shared/clients.ts';
import { invitation } from '../_shared/domain/members.ts';
import { DEFAULT_PERMISSIONS } from '../_shared/domain/permissions.ts';
import { invitedLogin } from '../_shared/logins.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(invitation, async ({ id, companyId, name, email, phone, role }, actor) =>
  resultOf(
    service.rpc('add_member', {
      p_actor: actor,
      p_company: companyId,
      p_id: id,
      p_login: email && (await invitedLogin(actor, companyId, email)),
      p_name: name,
      p_email: email,
      p_phone: phone,
      p_role: role,
      p_permissions: DEFAULT_PERMISSIONS[role],
    }),
  ),
);
