function setVisibilityState(value: DocumentVisibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Puts the app in the background during `task`, so that fixes render nothing. */
export async function runWithScreenLocked(task: () => Promise<void>) {
  setVisibilityState('hidden');
  await task();
  setVisibilityState('visible');
}
