import { build } from 'vite';
import { createProductionWebConfig } from './productionWebConfig.mjs';

await build(createProductionWebConfig());
