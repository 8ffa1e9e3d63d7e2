const path = require('node:path');
const {projects} = require('../../jest.config.js');

const nodeProject = projects.find(({displayName}) => displayName === 'node');

/** The suites that need a real accounting system. They share its records. */
module.exports = {
  ...nodeProject,
  rootDir: path.join(__dirname, '../..'),
  testMatch: ['<rootDir>/dev/{dolibarr,tryton}/*.contract.js'],
  testTimeout: 5 * 60 * 1000,
  maxWorkers: 1,
  verbose: true,
};
