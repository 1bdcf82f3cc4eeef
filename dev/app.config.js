const { version } = require('../package.json');

module.exports = { name: 'Mameguri', slug: 'mameguri-preview', version, platforms: ['web'] };
