const {execSync} = require('node:child_process');

module.exports = ({config}) => {
  const isPhoneBuild = process.argv.some(word =>
    /^(prebuild|run:(android|ios))$/.test(word),
  );
  if (!isPhoneBuild) return config;
  if (!URL.canParse(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_SERVER_URL to the address of your server.',
    );
  }
  // Here, since an install may skip its scripts. See docs/phones.md for each patch.
  execSync('npx --no-install patch-package --error-on-fail --error-on-warn', {
    cwd: __dirname,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return config;
};
