const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default of 6 MB holds only about 1,500 sessions. */
const STORAGE_SIZE_MB = 256;

module.exports = function withStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(STORAGE_SIZE_MB) },
    ];
    return config;
  });
};
