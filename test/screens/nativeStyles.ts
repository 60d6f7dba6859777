import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const tailwindCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

/** Turns class names into native styles, as Metro does. NativeWind clears them before each test. */
export function registerNativeStyles() {
  setupAllComponents();
  registerCSS(tailwindCss, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
