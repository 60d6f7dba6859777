module.exports = require('./metroConfig.cjs').createMetroConfig(__dirname);
