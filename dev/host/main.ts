import { parseArgs } from 'node:util';
import { startPreview } from './startPreview';

const DEFAULT_PORT = 5173;

const { values } = parseArgs({
  options: { production: { type: 'boolean', default: false } },
});

startPreview({
  port: Number(process.env.PORT || DEFAULT_PORT),
  dataDirectory: process.env.DATA_DIRECTORY || '.data',
  isProduction: values.production,
}).then(
  ({ origin }) => console.log(`Inferometer preview: ${origin}`),
  error => {
    console.error(error);
    process.exit(1);
  },
);
