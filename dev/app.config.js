const { expo } = require('../app.json');

// The root's configuration, with its asset paths made relative to this directory.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));
