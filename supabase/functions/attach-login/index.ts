import { resultOf, service } from '../_shared/clients.ts';
import { loginAttachment } from '../_shared/domain/members.ts';
import { deleteLogin, invitedLogin } from '../_shared/logins.ts';
import { serveAction } from '../_shared/serve.ts';

serveAction(loginAttachment, async ({ companyId, memberId, email }, actor) => {
  const [replaced] = await resultOf(
    service.rpc('attach_login', {
      p_actor: actor,
      p_company: companyId,
      p_member: memberId,
      p_login: await invitedLogin(actor, companyId, email),
      p_email: email,
    }),
  );
  if (replaced?.unused_login) await deleteLogin(replaced.unused_login);
  return true;
});
