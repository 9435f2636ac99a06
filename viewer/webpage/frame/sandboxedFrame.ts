/** A page is shown without its styles rather than not at all. */
const STYLESHEET_TIMEOUT_MS = 4000;

// Both policies stay in force after the elements that declare them have been replaced.
const EMPTY_PAGE_HTML = `<!doctype html>
  <meta http-equiv="Content-Security-Policy" content="script-src 'none'">
  <meta name="referrer" content="no-referrer">`;

function waitForLoad(element: HTMLElement): Promise<unknown> {
  return new Promise((resolve) => {
    element.addEventListener('load', resolve);
    element.addEventListener('error', resolve);
  });
}

async function loadEmptyFrame(sandboxFlags: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.title = 'Page content';
  frame.sandbox.value = sandboxFlags;
  frame.srcdoc = EMPTY_PAGE_HTML;
  frame.style.opacity = '0';
  document.body.prepend(frame);
  await waitForLoad(frame);
  return frame;
}

function callsEventListeners({ contentDocument }: HTMLIFrameElement): boolean {
  let wasCalled = false;
  contentDocument?.addEventListener('probe', () => (wasCalled = true), { once: true });
  contentDocument?.dispatchEvent(new Event('probe'));
  return wasCalled;
}

/** The same origin lets this script scroll the page. Scripts, forms and pop-ups stay forbidden. */
async function createEmptyFrame(): Promise<HTMLIFrameElement> {
  const frame = await loadEmptyFrame('allow-same-origin');
  if (callsEventListeners(frame)) return frame;
  // Without `allow-scripts`, WebKit does not even call this script's listeners, so links and pedals
  // would be dead. There the frame's CSP is what forbids scripts.
  frame.remove();
  return loadEmptyFrame('allow-same-origin allow-scripts');
}

/** Creates a hidden frame that shows `root`, and resolves once its styles have loaded. */
export async function createSandboxedFrame(root: HTMLElement): Promise<HTMLIFrameElement> {
  const frame = await createEmptyFrame();
  const stylesheets = root.querySelectorAll<HTMLElement>('link[href]:not([href=""], [disabled])');
  frame.contentDocument?.documentElement.replaceWith(root);
  await Promise.race([
    Promise.all(Array.from(stylesheets, waitForLoad)),
    new Promise((resolve) => setTimeout(resolve, STYLESHEET_TIMEOUT_MS)),
  ]);
  return frame;
}
