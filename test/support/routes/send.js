// A socket's refusal has only a code. These are the statuses that the same codes have over HTTP.
const STATUSES = { signed_out: 401, suspended: 403, not_found: 404, invalid: 422, too_often: 429 };

const refusal = (body) => ({ status: STATUSES[body.code] ?? 500, body });

const emit = async (connecting, event, payload) => {
  const socket = await connecting.catch((error) => error);
  if (socket instanceof Error) return refusal(socket.data);
  const ack = await socket.emitWithAck(event, payload);
  socket.disconnect();
  return ack.error ? refusal(ack.error) : { status: 200, body: ack };
};

const inUrl = (value) =>
  value?.escaped ??
  encodeURIComponent(
    (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed(),
  );

/** A row's request, with the body that `caller` would send. */
export const asMadeBy = async (caller, { body, ...request }) => ({
  ...request,
  body: typeof body === 'function' ? await body(caller) : body,
});

/** Sends a row's request as one of the world's callers. Gives `{status, body}`. */
export const send = (world, role, { method, path }, { params, query = {}, body, headers }) => {
  const caller = world[role];
  if (method === 'EMIT') return emit((caller.connect ?? world.connect)(), path, body);
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${inUrl(each)}`),
  );
  const url = `${path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]))}?${pairs.join('&')}`;
  return caller[method.toLowerCase()](url, body, headers);
};
