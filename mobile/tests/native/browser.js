import { device, openLink, setAppState } from './device.js';

async function returnFromCustomTab(pageUrl) {
  const url = await device.handleBrowserPage(pageUrl);
  if (url) openLink(url);
  setImmediate(setAppState, 'active');
}

globalThis.expo.modules.ExpoWebBrowser = {
  // iOS reports the redirect as the result.
  async openAuthSessionAsync(pageUrl) {
    const url = await device.handleBrowserPage(pageUrl);
    return url ? { type: 'success', url } : { type: 'cancel' };
  },
  // Android opens a Custom Tab, and the redirect arrives as a link.
  async openBrowserAsync(pageUrl) {
    setAppState('background');
    returnFromCustomTab(pageUrl);
    return { type: 'opened' };
  },
};
