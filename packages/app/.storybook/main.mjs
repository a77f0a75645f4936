import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { mergeConfig } from 'vite';

import appConfig from '../app.config.js';

const tailwindConfig = fileURLToPath(
  new URL('../tailwind.config.js', import.meta.url)
);

export default {
  stories: ['../stories/**/*.stories.jsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { pluginReactOptions: { jsxImportSource: 'nativewind' } }
  },
  viteFinal: config =>
    mergeConfig(config, {
      css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
      // expo-constants reads the configuration from here in a browser.
      define: {
        'process.env.APP_MANIFEST': JSON.stringify({
          version: appConfig.version
        })
      },
      resolve: { extensions: ['.web.jsx'] },
      // expo-modules-core imports types as values.
      optimizeDeps: { rolldownOptions: { shimMissingExports: true } }
    })
};
