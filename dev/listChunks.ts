import { readdirSync, writeFileSync } from 'node:fs';

const FOLDER = '/_expo/static/js/web';

const scripts = readdirSync(`dev/dist${FOLDER}`).filter((name) => name.endsWith('.js'));
writeFileSync('dev/dist/chunks.json', JSON.stringify(scripts.map((name) => `${FOLDER}/${name}`)));
