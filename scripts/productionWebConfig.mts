import { mergeConfig, type InlineConfig } from 'vite';
import { WEB_OUTPUT_DIRECTORY } from './paths';
import { createReactNativeWebConfig } from './reactNativeWebConfig.mjs';

export function createProductionWebConfig(): InlineConfig {
  return mergeConfig(createReactNativeWebConfig('web', 'production'), {
    build: { outDir: WEB_OUTPUT_DIRECTORY },
  });
}
