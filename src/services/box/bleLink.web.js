/** A browser has no radio for the box. It uses the practice box instead. */
export const createBleLink = () => ({
  readiness: async () => 'unsupported',
  onReadiness: () => () => {},
  keepAlive: async () => {},
});
