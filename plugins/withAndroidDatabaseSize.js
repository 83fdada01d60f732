const { withGradleProperty } = require('./androidProject');

/** Raises AsyncStorage's default limit of 6 MB, which a full history exceeds. */
module.exports = function withAndroidDatabaseSize(config, { sizeMegabytes }) {
  return withGradleProperty(config, 'AsyncStorage_db_size_in_MB', sizeMegabytes);
};
