/** Fails if server/openapi.yaml or the app's types differ from what the server generates. */
const {execSync} = require('node:child_process');
const fs = require('node:fs');

const GENERATED_FILES = ['server/openapi.yaml', 'src/services/schema.d.ts'];

const previousContents = GENERATED_FILES.map(file =>
  fs.readFileSync(file, 'utf8'),
);
execSync('npm run --silent generate:api', {stdio: 'inherit'});

GENERATED_FILES.forEach((file, index) => {
  if (fs.readFileSync(file, 'utf8') !== previousContents[index]) {
    fs.writeFileSync(file, previousContents[index]);
    console.error(`${file} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
});
