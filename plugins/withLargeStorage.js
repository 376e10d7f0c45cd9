const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android stops at 6 MB, which a large farm fills in a few seasons. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '512' },
    ];
    return gradle;
  });
