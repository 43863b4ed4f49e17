const fs = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');
const prettier = require('prettier');
const { main } = require('./lib/main');
const { fromRoot } = require('./lib/paths');

require('../backend/register');

const NOTICE =
  '// Written by `npm run api:generate` from the backend. Do not edit.\n\n';
const RULE_KEYS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

function moduleOf(constants) {
  const lines = Object.entries(constants)
    .filter(([, value]) => typeof value !== 'function')
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`);
  return NOTICE + lines.join('\n\n');
}

function fieldRules({ properties, required = [] }) {
  return Object.fromEntries(
    Object.entries(properties).map(([field, schema]) => [
      field,
      {
        required: required.includes(field),
        ...Object.fromEntries(RULE_KEYS.map((key) => [key, schema[key]])),
      },
    ]),
  );
}

/** The field rules of every request body, and of the objects nested in one. */
function requestRules({ paths, components: { schemas } }) {
  const referenced = (node) =>
    [...JSON.stringify(node).matchAll(/#\/components\/schemas\/(\w+)/g)].map(
      ([, name]) => name,
    );
  const bodies = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.requestBody);
  const names = new Set(referenced(bodies));
  for (const name of names)
    referenced(schemas[name]).forEach((nested) => names.add(nested));
  return Object.fromEntries(
    [...names]
      .sort()
      .filter((name) => schemas[name].properties)
      .map((name) => [name, fieldRules(schemas[name])]),
  );
}

async function* generatedFiles() {
  yield [
    'mobile/src/generated/enums.js',
    moduleOf(require('../backend/src/rules/enums')),
  ];
  yield [
    'mobile/src/generated/limits.js',
    moduleOf(require('../backend/src/rules/limits')),
  ];
  const document = await require('../backend/src/openapi').describeApi();
  yield ['openapi/openapi.json', JSON.stringify(document)];
  yield [
    'mobile/src/generated/requestRules.js',
    moduleOf({ requestRules: requestRules(document) }),
  ];
}

main(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const stale = [];
  for await (const [name, source] of generatedFiles()) {
    const filepath = fromRoot(name);
    const text = await prettier.format(source, {
      ...(await prettier.resolveConfig(filepath)),
      filepath,
    });
    if (values.check) {
      if (text !== (await fs.readFile(filepath, 'utf8'))) stale.push(name);
    } else {
      await fs.mkdir(path.dirname(filepath), { recursive: true });
      await fs.writeFile(filepath, text);
    }
  }
  if (stale.length > 0) {
    throw new Error(
      `Out of date: ${stale.join(', ')}. Run: npm run api:generate`,
    );
  }
});
