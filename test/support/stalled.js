import { connect } from 'node:net';

export const FORM = {
  type: 'multipart/form-data; boundary=b',
  start: '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
};

/** Sends the `start` of a POST of `length` bytes, and never the rest. `answer` is the raw reply. */
export const stall = (url, person, path, { length, type = 'application/json', start = '{' }) => {
  const { hostname, port } = new URL(url);
  const socket = connect(port, hostname);
  const head = [
    `POST ${path} HTTP/1.1`,
    `Host: ${hostname}`,
    `Authorization: Bearer ${person.tokens.accessToken}`,
    `Content-Type: ${type}`,
    `Content-Length: ${length}`,
  ];
  socket.write([...head, '', ''].join('\r\n'));
  socket.write(start);
  const answer = new Promise((resolve) => socket.once('data', resolve).on('error', resolve));
  return { answer: answer.then(String), hangUp: () => socket.destroy() };
};
