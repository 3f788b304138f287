import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(benchmarks|dev|e2e|scripts|test)\//;
const ON_DEMAND_SOURCE_PATTERN = /node_modules\/(expo-camera|jsqr|mapbox-gl|react-native-gifted-charts)\//;

/** Lists the modules of a platform's bundles, from the source maps of `expo export --source-maps`. */
function listBundleSources(
  exportDirectory: string,
  platform: string,
  isIncluded: (bundleName: string) => boolean = () => true,
): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map') && isIncluded(path.basename(fileName, '.map')))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Usage: tsx scripts/checkBundles.ts EXPORT_DIRECTORY');

for (const platform of PLATFORMS) {
  const sources = listBundleSources(exportDirectory, platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source maps lack /App.tsx, so their paths cannot be checked.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}

const indexHtml = readFileSync(path.join(exportDirectory, 'index.html'), 'utf8');
const initialSources = listBundleSources(exportDirectory, 'web', (name) => indexHtml.includes(name));
const eagerSource = initialSources.find((source) => ON_DEMAND_SOURCE_PATTERN.test(source));
if (eagerSource) throw new Error(`The web app loads ${eagerSource} at start; import it with import().`);
console.log(`web: ${initialSources.length} modules at start, without the map, charts and scanner`);
