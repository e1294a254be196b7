module.exports = require("@jotwren/mobile/babel.config");
