export function onBackKey(handle: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') handle();
  };
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}
