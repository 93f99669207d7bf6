import cors from 'cors';
import type { Request } from 'express';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Allows pages served by this machine, on any port. Other sites cannot read the responses. */
export const allowWebPreview = cors<Request>((request, callback) => {
  const originHostname = URL.parse(request.get('Origin') ?? '')?.hostname;
  const allowedHostnames = [...LOOPBACK_HOSTNAMES, request.hostname];
  callback(null, {
    origin: originHostname !== undefined && allowedHostnames.includes(originHostname),
  });
});
