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

/** Creates a hidden frame that shows `root`, and resolves once its styles have loaded. */
export async function createSandboxedFrame(root: HTMLElement): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.title = 'Page content';
  // The same origin lets this script scroll the page. Scripts, forms and pop-ups stay forbidden.
  frame.sandbox.add('allow-same-origin');
  frame.srcdoc = EMPTY_PAGE_HTML;
  frame.style.opacity = '0';
  await waitForLoad(document.body.insertBefore(frame, document.body.firstChild));

  const stylesheets = root.querySelectorAll<HTMLElement>('link[href]:not([href=""], [disabled])');
  frame.contentDocument?.documentElement.replaceWith(root);
  await Promise.race([
    Promise.all(Array.from(stylesheets, waitForLoad)),
    new Promise((resolve) => setTimeout(resolve, STYLESHEET_TIMEOUT_MS)),
  ]);
  return frame;
}
