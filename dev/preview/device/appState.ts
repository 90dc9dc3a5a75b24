/** react-native-web derives `AppState` from the document's visibility. */
export function setIsInBackground(isInBackground: boolean): void {
  if (isInBackground) {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}
