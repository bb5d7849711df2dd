import { writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { buildLicenseCatalog } from './licenses/buildLicenseCatalog';
import { listPackageNotices } from './licenses/bundledPackages';
import { listNativeNotices } from './licenses/nativeLibraries';

const OUTPUT_PATH = 'src/screens/Licenses/licenses.json';

async function generateLicenses() {
  const catalog = buildLicenseCatalog([
    ...(await listPackageNotices()),
    ...listNativeNotices(),
  ]);
  const json = await format(JSON.stringify(catalog), { parser: 'json' });
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${catalog.libraries.length} libraries to ${OUTPUT_PATH}.`);
}

generateLicenses();
