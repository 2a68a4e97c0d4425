const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

// Compiles global.css as NativeWind does for a phone, so that tests see the real native styles.
module.exports = {
  // The styles depend on every source file, so they are compiled anew for each run.
  getCacheKey: () => process.env.JEST_RUN_ID,
  process(_source, file) {
    const css = execFileSync('npx', ['tailwindcss', '--input', file], {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const styles = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
    return {
      code: `require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${styles});`,
    };
  },
};
