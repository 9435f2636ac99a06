// Added to index.html by the production build, which is the only one that has a service worker.

/** The window's `load` event precedes the Library, whose first render precaching would slow down. */
const REGISTRATION_DELAY_MS = 1000;

function registerServiceWorker(): void {
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('Registering the service worker failed, so the app cannot start offline', error);
  });
}

if ('serviceWorker' in navigator) {
  addEventListener('load', () => setTimeout(registerServiceWorker, REGISTRATION_DELAY_MS));
}
