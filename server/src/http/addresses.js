import proxyAddr from '@fastify/proxy-addr';
import ipaddr from 'ipaddr.js';

/** What limits count by. One IPv6 subscriber has a whole /64, so that is one address. */
export const networkOf = (address = '') => {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4' ? parsed.toString() : parsed.parts.slice(0, 4).join(':');
};

/** Fastify's `request.ip`, for a socket's request, which Fastify never sees. */
export const addressReader = (trustProxy) => {
  const isTrusted = proxyAddr.compile(trustProxy ?? []);
  return (request) => proxyAddr(request, isTrusted);
};
