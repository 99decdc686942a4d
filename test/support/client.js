import assert from 'node:assert/strict';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** `{get, post, …}`, each `(path, body, headers)`, over one function that takes the method too. */
export const byMethod = (call) =>
  Object.fromEntries(METHODS.map((method) => [method, (...args) => call(method, ...args)]));

/** Calls the server over HTTP. Each call gives `{status, body, headers}`. */
export const createClient = (url, token) =>
  byMethod(async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? JSON.parse(bytes) : bytes,
    };
  });

/** The body of a call that must succeed. */
export const ok = async (call) => {
  const { status, body } = await call;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
};

/** The body of a call that must be refused with `status`, and with `code` if one is given. */
export const refused = async (call, status, code) => {
  const reply = await call;
  assert.equal(reply.status, status, `${reply.status} ${JSON.stringify(reply.body).slice(0, 300)}`);
  if (code) assert.equal(reply.body.code, code);
  return reply.body;
};

export const idsIn = async (call) => (await ok(call)).items.map(({ id }) => id);

/** The statuses of calls made together, lowest first. */
export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();
