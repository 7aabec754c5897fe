import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Resolves a file of a source package that scripts/assets/package.json pins. */
export const resolveSourceFile = (packageRelativePath: string): string => {
  const filePath = path.join(__dirname, 'node_modules', packageRelativePath);
  if (!existsSync(filePath)) {
    throw new Error(`Source file ${packageRelativePath} is missing. Run "npm ci --prefix scripts/assets".`);
  }
  return filePath;
};

export const writeAsset = (projectRelativePath: string, content: string | Uint8Array): void => {
  const outputPath = path.join(PROJECT_ROOT, projectRelativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`${projectRelativePath}: ${Math.round(Buffer.byteLength(content) / 1000)} kB`);
};

/** Loads a CommonJS file of a source package. The caller states its type, since type checks run without these packages. */
export const requireSourceModule = <Exports>(packageRelativePath: string): Exports =>
  createRequire(__filename)(resolveSourceFile(packageRelativePath)) as Exports;
