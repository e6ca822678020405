module.exports = ({config}) => {
  const isPhoneBuild = process.argv.some(word =>
    /^(prebuild|run:(android|ios))$/.test(word),
  );
  if (isPhoneBuild && !URL.canParse(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_SERVER_URL to the address of your server.',
    );
  }
  return config;
};
