// The real library, from its script for browsers: Jest cannot load its .mjs file.
require('../../node_modules/node-diff3/dist/js/diff3.iife.js');

module.exports = globalThis.Diff3;
