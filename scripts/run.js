// Runs scripts/<name>/index.js in Node, with the import aliases that the bundler provides.
const path = require('node:path');
const { createJiti } = require('jiti');

const [scriptName, ...scriptArguments] = process.argv.slice(2);

const jiti = createJiti(__filename, {
  alias: {
    '@/': path.join(__dirname, '../src/'),
    '@test/': path.join(__dirname, '../test/'),
  },
});

jiti.import(`./${scriptName}/index.js`).then((script) => script.runScript(scriptArguments));
