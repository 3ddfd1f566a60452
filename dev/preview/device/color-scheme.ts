/** Makes `colorScheme` the system setting. It must run before the app's modules read that setting. */
export function simulateColorScheme(colorScheme: 'light' | 'dark'): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    if (!query.includes('prefers-color-scheme')) return matchMedia(query);
    return matchMedia(query.includes(colorScheme) ? 'all' : 'not all');
  };

  // Unistyles follows a CSS media query unless the root element has a theme name as its class.
  const root = document.documentElement;
  const addDefaultThemeClass = (): void => {
    if (!root.matches('.light, .dark')) root.classList.add(colorScheme);
  };
  addDefaultThemeClass();
  new MutationObserver(addDefaultThemeClass).observe(root, { attributeFilter: ['class'] });
}
