import { SERVER_OUTPUT_DIRECTORY } from './paths';
import { bundleServer } from './serverBundle';

await bundleServer(SERVER_OUTPUT_DIRECTORY);
