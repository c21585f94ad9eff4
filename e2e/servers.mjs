import { build, createServer, preview } from 'vite';

const LISTEN_OPTIONS = { host: '127.0.0.1', port: 0 };

/** Starts the server of `npm run dev`. */
export async function startDevServer() {
  const server = await createServer({
    logLevel: 'error',
    server: { ...LISTEN_OPTIONS, watch: null },
  });
  return server.listen();
}

/** Serves the preview as one bundle, which loads several times faster than its modules do. Only `development` mode has React's warnings. */
export async function startBundleServer(mode = 'development') {
  process.env.NODE_ENV = mode;
  const config = {
    logLevel: 'error',
    mode,
    preview: LISTEN_OPTIONS,
  };
  await build(config);
  return preview(config);
}
