import { getI18n } from 'react-i18next';

/** The name that the database gives a deleted member. Its no-break space tells it from typed text. */
const FORMER_MEMBER = 'Former\u00a0member';

/** Puts that name into the reader's language throughout a reply, in place, so that no screen has to. */
export function nameFormerMembers(reply: unknown) {
  if (typeof reply !== 'object' || reply === null) return reply;
  const visit = (value: unknown, key: string | number) =>
    value === FORMER_MEMBER
      ? Reflect.set(reply, key, getI18n().t('members.former'))
      : nameFormerMembers(value);

  if (Array.isArray(reply)) reply.forEach(visit);
  else for (const key in reply) visit(Reflect.get(reply, key), key);
  return reply;
}
