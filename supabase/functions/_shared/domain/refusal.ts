/** The server understood the request and said no. Repeating it unchanged will not help. */
export class Refusal extends Error {
  readonly code: string;

  constructor(code: string) {
    super(code);
    this.code = code;
  }
}

/** No answer, or none that came from our server. The same request may work later. */
export class Unreachable extends Error {}

const BAD_DATA = /^2[23][0-9A-Z]{3}$/;

export function refusalFromDatabase({ code = '', message }: { code?: string; message: string }) {
  if (code === 'P0001') return new Refusal(message);
  if (code === '42501') return new Refusal('forbidden');
  return BAD_DATA.test(code) ? new Refusal('invalid') : null;
}
