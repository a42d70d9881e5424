import { type AuthError, isAuthRetryableFetchError, type User } from '@supabase/supabase-js';
import { Refusal, Unreachable } from '@domain/refusal';
import { supabase } from './client';

const REFUSALS: Record<string, string> = {
  otp_disabled: 'unknown_email',
  user_not_found: 'unknown_email',
  invalid_credentials: 'wrong_password',
  email_not_confirmed: 'wrong_password',
  otp_expired: 'wrong_code',
  over_email_send_rate_limit: 'too_many_tries',
  over_request_rate_limit: 'too_many_tries',
};

function check({ error }: { error: AuthError | null }) {
  if (!error) return;
  if (isAuthRetryableFetchError(error) || (error.status ?? 500) >= 500) {
    throw new Unreachable(error.message);
  }
  const code = error.code ?? 'unknown';
  throw new Refusal(REFUSALS[code] ?? code);
}

let signingOut: Promise<unknown> = Promise.resolve();

/** Not awaited by callers: offline, the SDK first spends half a minute on an expired token. */
export function endSession() {
  signingOut = supabase().auth.signOut({ scope: 'local' });
}

async function startSession(
  attempt: () => Promise<{ data: { user: User | null }; error: AuthError | null }>,
) {
  // A sign-out still under way would remove the new session.
  await signingOut;
  const result = await attempt();
  check(result);
  if (!result.data.user) throw new Unreachable('No user in the reply');
  return result.data.user.id;
}

export const signInWithPassword = (email: string, password: string) =>
  startSession(() => supabase().auth.signInWithPassword({ email, password }));

export const signInWithCode = (email: string, token: string) =>
  startSession(() => supabase().auth.verifyOtp({ email, token, type: 'email' }));

export async function mailCode(email: string, shouldCreateUser: boolean) {
  check(await supabase().auth.signInWithOtp({ email, options: { shouldCreateUser } }));
}

export async function setPassword(password: string) {
  check(await supabase().auth.updateUser({ password }));
}

/** Whose session this phone holds, or null once it has ended. Throws while that cannot be known. */
export async function sessionOwner() {
  const { data, error } = await supabase().auth.getSession();
  if (error) throw new Unreachable(error.message);
  return data.session?.user.id ?? null;
}
