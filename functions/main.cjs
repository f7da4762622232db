// Cloud Run looks up each function as a named export, and only CommonJS can compute those names.
module.exports = require('./index.js').functions;
