#!/usr/bin/env node
process.setSourceMapsEnabled(true);
require('../register');
require('../src/main').main();
