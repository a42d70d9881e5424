const realNow = Date.now;

/** Stops the phone's clock at a moment. The server's goes on. */
export function setClock(at) {
  Date.now = () => at;
}

export const advance = (ms) => setClock(Date.now() + ms);

export function runClock({ aheadBy = 0 } = {}) {
  Date.now = () => realNow() + aheadBy;
}

afterEach(() => runClock());
