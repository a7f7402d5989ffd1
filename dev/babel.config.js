module.exports = require('@downlane/mobile/babel.config');
