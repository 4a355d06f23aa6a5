import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** With neither CHROMIUM_PATH nor a `chromium` on PATH, Playwright uses the browser it installs. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  return {
    executablePath: executablePath ?? undefined,
    // Even headless, Chromium would load its address bar's pages for each new window.
    args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
  };
}
