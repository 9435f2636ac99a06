import type { PageCommand } from './pageMessages';

/** The global function through which the injected script receives commands. */
export const COMMAND_HANDLER_NAME = 'handsFreePageTurner';

// A WebView warns about an injected script whose last value is not serializable, hence `true`.

/**
 * Gives the bundled page script its `BRIDGE_TOKEN`, which it adds to each message. Every frame
 * of a page can reach the bridge, but other sites' frames, such as adverts, cannot read the token.
 */
export function createInjectedScript(bundledScript: string, bridgeToken: string): string {
  return `((BRIDGE_TOKEN) => {${bundledScript}\n})(${JSON.stringify(bridgeToken)}); true;`;
}

export function createCommandScript(command: PageCommand): string {
  return `window.${COMMAND_HANDLER_NAME}?.(${JSON.stringify(command)}); true;`;
}
