const { expo } = require('../app.json');

// Expo resolves asset paths against the project root, which is dev/ for this entry point.
const rebasePath = (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

module.exports = JSON.parse(JSON.stringify(expo), rebasePath);
