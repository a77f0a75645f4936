// A Runner's HTTP client and storage in Node. The phone has its own.
import { readFile, rename, writeFile } from 'node:fs/promises';

export const createFetchRequest =
  ({ apiUrl, token }) =>
  async ({ method, path, body, timeoutMs }) => {
    const response = await fetch(apiUrl.replace(/\/$/, '') + path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json'
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeoutMs)
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.ok && text ? JSON.parse(text) : null
    };
  };

export const createFileStorage = filePath => ({
  // A missing or damaged file only means that the device registers again.
  read: () =>
    readFile(filePath, 'utf8')
      .then(JSON.parse)
      .catch(() => null),
  // The rename is atomic, so a process that is killed leaves the old value or the new one.
  write: async value => {
    await writeFile(`${filePath}.tmp`, JSON.stringify(value));
    await rename(`${filePath}.tmp`, filePath);
  }
});
