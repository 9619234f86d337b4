// Walks through every screen in each of its states, and calls `see(name)` at each.
// Every function that a file in `legs` exports is one leg of the walk, from a fresh install.
const {readdirSync} = require('node:fs');
const {join} = require('node:path');
const {setFlag} = require('./steps');

const FOLDER = join(__dirname, 'legs');

const legs = Object.assign(
  {},
  ...readdirSync(FOLDER).map(file => require(join(FOLDER, file))),
);

module.exports = {legs, setFlag};
