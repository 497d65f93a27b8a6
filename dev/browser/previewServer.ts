import {createServer} from 'vite';

/** Serves the preview on a free loopback port, without live reload. */
export async function startPreviewServer() {
  const server = await createServer({
    logLevel: 'warn',
    server: {port: 0, hmr: false, watch: null},
  });
  await server.listen();
  return {url: server.resolvedUrls!.local[0]!, close: () => server.close()};
}
