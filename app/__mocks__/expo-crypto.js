module.exports = {
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
};
