// Checks the production export in dist/: no development or test code, and each phone's size budget.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const UNSHIPPED_SOURCE = /^\/?(dev|test|e2e|bench|scripts|server)\/|^\/?(src|app)\/.*\.test\.tsx?$/;
const MAX_PHONE_BYTES = 20_000_000;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

const readJson = <Content>(relativePath: string): Content =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Content;

const checkSources = (platform: string): string[] => {
  const directory = `_expo/static/js/${platform}`;
  const sources = readdirSync(path.join(EXPORT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(`${directory}/${fileName}`).sources);
  console.log(`${platform}: ${sources.length} modules`);
  // Finding the root proves that the paths have the form that the pattern expects.
  if (!sources.some((source) => /^\/?src\/Root\.tsx$/.test(source)))
    return [`The ${platform} source maps do not list src/Root.tsx.`];
  return sources
    .filter((source) => UNSHIPPED_SOURCE.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
};

const checkSize = (platform: 'ios' | 'android'): string[] => {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const bytes = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(`${platform}: ${(bytes / 1e6).toFixed(1)} MB of bytecode and assets`);
  return bytes > MAX_PHONE_BYTES
    ? [`The ${platform} export is ${bytes} bytes, over the limit of ${MAX_PHONE_BYTES}.`]
    : [];
};

const problems = [
  ...['ios', 'android', 'web'].flatMap(checkSources),
  ...checkSize('ios'),
  ...checkSize('android'),
];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
