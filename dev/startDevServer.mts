import { createServer, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../scripts/reactNativeWebConfig.mjs';
import { createCloudPlugin } from './cloudPlugin';
import { createPageFetcherPlugin } from './pageFetcherPlugin';

const server = await createServer(
  mergeConfig(createReactNativeWebConfig('dev', 'development'), {
    plugins: [createPageFetcherPlugin(), createCloudPlugin()],
    // Browser storage belongs to one origin, so another port would show an empty library.
    server: { host: 'localhost', port: Number(process.env.PORT ?? 5173), strictPort: true },
    clearScreen: false,
  }),
);
await server.listen();
server.printUrls();
