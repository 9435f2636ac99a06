import { spawn } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { z } from 'zod';
import { TEST_PORT } from '../support/addresses';
import type { WebViewDriver } from './WebViewDriver';

const WEBDRIVER_RIGHT_ARROW = '\uE014';
const BROWSER_ARGS = ['--automation', '--allow-file-access-from-file-urls=true'];

const responseSchema = z.object({ value: z.unknown() });
const sessionSchema = z.object({ sessionId: z.string() });

async function callWebDriver(method: string, url: string, body?: object): Promise<unknown> {
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  const { value } = responseSchema.parse(await response.json());
  if (!response.ok) throw new Error(`${method} ${url} failed: ${JSON.stringify(value)}`);
  return value;
}

async function createSession(driverUrl: string): Promise<string> {
  await expect(() => callWebDriver('GET', `${driverUrl}/status`)).toPass({ timeout: 30_000 });
  const session = await callWebDriver('POST', `${driverUrl}/session`, {
    capabilities: {
      alwaysMatch: {
        timeouts: { script: 120_000 },
        'webkitgtk:browserOptions': { args: BROWSER_ARGS },
      },
    },
  });
  return `${driverUrl}/session/${sessionSchema.parse(session).sessionId}`;
}

/** WebKitGTK, the engine of iOS's WebView. Needs `WebKitWebDriver` and `xvfb-run` on PATH. */
export async function launchWebKitWebView(): Promise<WebViewDriver> {
  const port = TEST_PORT + 5 + test.info().parallelIndex;
  // When xvfb-run is killed, it leaves the temporary directory of its default authority file.
  const xvfbArgs = ['--auto-servernum', `--auth-file=${test.info().outputPath('Xauthority')}`];
  const { pid } = spawn('xvfb-run', [...xvfbArgs, 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  if (pid === undefined) throw new Error('xvfb-run is not on PATH');
  // The process group holds the X server, the driver and the browser.
  const stopProcesses = () => process.kill(-pid);
  const sessionUrl = await createSession(`http://127.0.0.1:${port}`).catch((error: unknown) => {
    stopProcesses();
    throw error;
  });

  return {
    async loadUrl(url) {
      await callWebDriver('POST', `${sessionUrl}/url`, { url });
    },
    evaluateExpression: (expression) =>
      callWebDriver('POST', `${sessionUrl}/execute/sync`, {
        script: `return (${expression})`,
        args: [],
      }),
    async pressRightArrow() {
      const actions = ['keyDown', 'keyUp'].map((type) => ({ type, value: WEBDRIVER_RIGHT_ARROW }));
      await callWebDriver('POST', `${sessionUrl}/actions`, {
        actions: [{ type: 'key', id: 'pedal', actions }],
      });
    },
    takeScreenshot: async () =>
      Buffer.from(
        z.string().parse(await callWebDriver('GET', `${sessionUrl}/screenshot`)),
        'base64',
      ),
    async close() {
      await callWebDriver('DELETE', sessionUrl).finally(stopProcesses);
    },
  };
}
