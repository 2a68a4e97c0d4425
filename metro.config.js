const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** A setting that names a file puts it in place of the product's module, at build time. */
const replacements = {
  '@/services/firebase/backend': process.env.DENGE_BACKEND,
  '@/services/media/media-store': process.env.DENGE_MEDIA_STORE,
  '@/services/push/push-service': process.env.DENGE_PUSH_SERVICE,
};

const config = getDefaultConfig(__dirname);

// Settings are written into the compiled files, so each set of them needs a cache of its own.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => /^(EXPO_PUBLIC_FIREBASE|APP)_/.test(name))
    .sort(),
);

config.resolver.resolveRequest = (context, name, platform) => {
  const replacement = replacements[name];
  // Phones take a package's CommonJS build, from which 7,000 unused icons cannot be shaken out.
  const mainFields = name === '@mdi/js' ? ['module'] : context.mainFields;
  return context.resolveRequest(
    { ...context, mainFields },
    replacement ? path.resolve(__dirname, replacement) : name,
    platform,
  );
};

// With inline requires a screen's code first runs when the screen is first opened.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
