import { readFile } from 'node:fs/promises';
import path from 'node:path';

// Browsers detect the type of images and fonts from their content.
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8'
};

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
        'Content-Type':
          CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream'
      }
    });
  } catch {
    return new Response('Not found', { status: 404 });
  }
};
