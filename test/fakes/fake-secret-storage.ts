export const createFakeSecretStorage = () => {
  const secrets = new Map();
  return {
    secrets,
    readSecret: async (key) => secrets.get(key) ?? null,
    writeSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
};
