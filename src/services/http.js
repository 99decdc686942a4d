import axios from 'axios';
import { useSession } from '../stores/session';

const UNREACHABLE = "Couldn't reach Pakka. Check your connection and try again.";

/** A failed call, with a `message` fit to show. `status` is undefined if no answer came. */
export class CallFailure extends Error {
  constructor({ status, data, headers } = {}) {
    super(data?.message ?? UNREACHABLE);
    this.status = status;
    this.code = data?.code;
    this.fields = data?.fields ?? {};
    this.retryAfter = Number(headers?.['retry-after'] ?? 0);
  }
}

// No default content type: axios would turn an upload into JSON.
export const http = axios.create({ timeout: 20_000 });

/** Request options under which a repeat of a creating call makes no second record. */
export const once = (attemptKey) => ({ headers: { 'Idempotency-Key': attemptKey } });

let listener;
let renewal = null;

/** `onRenewed(tokens)` must keep new tokens; `onExpired()` hears that the sign-in is over. */
export const listenForTokens = (callbacks) => {
  listener = callbacks;
};

const rotateTokens = async () => {
  const { refreshToken } = useSession.getState();
  const isSameSignIn = () => useSession.getState().refreshToken === refreshToken;
  try {
    const tokens = await http.post('/auth/refresh', { refreshToken });
    if (isSameSignIn()) await listener.onRenewed(tokens);
  } catch (failure) {
    // Only the server's own refusal signs anyone out, never a bad network.
    if (failure.status === 401 && isSameSignIn()) await listener.onExpired();
    throw failure;
  }
};

/** Gets new tokens. Callers that ask together share one request. */
export const renewTokens = () =>
  (renewal ??= rotateTokens().finally(() => {
    renewal = null;
  }));

http.interceptors.request.use((config) => {
  const { accessToken, userId } = useSession.getState();
  if (!accessToken || config.url.startsWith('/auth/')) return config;
  config.headers.Authorization = `Bearer ${accessToken}`;
  return { ...config, sentAs: { accessToken, userId } };
});

http.interceptors.response.use(
  (response) => response.data,
  async ({ config, response }) => {
    const isSamePerson = () => config?.sentAs?.userId === useSession.getState().userId;
    if (response?.status === 401 && isSamePerson() && !config.isRepeat) {
      if (config.sentAs.accessToken === useSession.getState().accessToken) await renewTokens();
      if (isSamePerson()) return http.request({ ...config, isRepeat: true });
    }
    throw new CallFailure(response);
  },
);
