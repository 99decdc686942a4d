const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts JSON to an operator's address. Throws unless it answers 2xx in time. */
export const postJson = async (
  { url, token },
  body,
  signal = AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
  return text;
};
