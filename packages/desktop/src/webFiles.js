import mime from 'mime';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const resolveFilePath = (webDirectory, url) => {
  const filePath = path.join(
    webDirectory,
    decodeURIComponent(new URL(url).pathname)
  );
  if (!filePath.startsWith(webDirectory + path.sep)) {
    throw new RangeError(`url=${url} is outside webDirectory`);
  }
  // A path without an extension is a screen, which the app's router resolves.
  return path.extname(filePath)
    ? filePath
    : path.join(webDirectory, 'index.html');
};

/** Answers a request for `url` from the web export in the absolute path `webDirectory`. */
export const serveWebFile = async (webDirectory, url) => {
  try {
    const filePath = resolveFilePath(webDirectory, url);
    return new Response(await readFile(filePath), {
      headers: {
        'Content-Type': mime.getType(filePath) ?? 'application/octet-stream'
      }
    });
  } catch {
    return new Response('Not found', { status: 404 });
  }
};
