/** In Chromium NetInfo listens only for a change of network type, and misses coming back online. */
export function watchConnection(onChange: (online: boolean) => void): void {
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
