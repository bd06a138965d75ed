const { expo } = require('../app.json');

// Paths in the app's config are relative to the folder above this one.
const rebased = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...rebased, platforms: [...expo.platforms, 'web'], web: { output: 'single' } };
