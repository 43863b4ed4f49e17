// Runs the tests of several instances on one PostgreSQL and one S3-compatible store.
const execa = require('execa');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');
const { installSeaweed } = require('./lib/seaweedfs');

main(async () => {
  await installSeaweed();
  await execa(
    'jest',
    ['--runInBand', '--verbose', '--testMatch=**/test/cluster/*.cluster.js'],
    { cwd: fromRoot('backend'), preferLocal: true, stdio: 'inherit' },
  );
});
