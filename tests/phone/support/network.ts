const { fetch: reach, Response } = globalThis.nodeNetwork;

const loginPage = (status) => async () =>
  new Response('<html>Masuk Wi-Fi</html>', { status, headers: { 'content-type': 'text/html' } });

/** The ways a phone's connection behaves, each as a fetch. */
export const NETWORKS = {
  online: reach,
  offline: () => Promise.reject(new TypeError('Network request failed')),
  losesReplies: (...request) => reach(...request).then(NETWORKS.offline),
  loginPage: loginPage(200),
  forbiddingLoginPage: loginPage(403),
  emptyOk: async () => new Response(null, { status: 204 }),
  neverAnswers: (_, { signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    ),
};
