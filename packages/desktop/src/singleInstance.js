import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const getSocketPath = dataDirectory =>
  process.platform === 'win32'
    ? `\\\\.\\pipe\\tickwell-${createHash('sha256').update(dataDirectory).digest('hex')}`
    : path.join(dataDirectory, 'instance.sock');

const listenForLaunches = async socketPath => {
  const server = net.createServer(socket =>
    text(socket).then(link => server.emit('launch', link), console.error)
  );
  await once(server.listen(socketPath), 'listening');
  return server;
};

const forwardLaunch = async (socketPath, link) => {
  await once(net.connect(socketPath).end(link).resume(), 'close');
};

/**
 * Resolves to a server that emits `launch` with the link of each later start, or to null
 * after handing `link` to the instance that already uses `dataDirectory`.
 */
export const claimSingleInstance = async (dataDirectory, link = '') => {
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  const socketPath = getSocketPath(dataDirectory);
  try {
    return await listenForLaunches(socketPath);
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
  }
  try {
    await forwardLaunch(socketPath, link);
    return null;
  } catch (error) {
    if (error.code !== 'ECONNREFUSED') throw error;
  }
  // A killed instance leaves its socket file behind.
  await rm(socketPath);
  return listenForLaunches(socketPath);
};
