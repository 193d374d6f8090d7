/* eslint-env node */
// Jest 29 cannot load an ES module from CommonJS, so Node loads this one itself.
const {createRequire} = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('node-pg-migrate');
