const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} (dev)`,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
};
