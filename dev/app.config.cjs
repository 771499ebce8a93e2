const { expo } = require('../app.json');

// Expo resolves asset paths against the project root, which is dev/ for this entry point. The favicon
// is the exception: it is resolved against the working directory.
const rebasePath = (key, value) =>
  key !== 'favicon' && typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

module.exports = JSON.parse(JSON.stringify(expo), rebasePath);
