// Writes dist/server, which runs anywhere on this operating system and CPU with Node alone.
import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/server');

/** The bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** Returns the directories of a package and of its installed dependencies, relative to the root. */
function listPackageDirectories(packageName: string): string[] {
  const output = execSync(`npm query "#${packageName}, #${packageName} *"`, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const packages = JSON.parse(output) as { location: string }[];
  return packages.map(({ location }) => location);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

await build({
  entryPoints: [path.join(ROOT_DIRECTORY, 'server/src/main.ts')],
  outfile: path.join(OUTPUT_DIRECTORY, 'main.mjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  banner: { js: REQUIRE_SHIM },
  // sharp loads a native binary, so it is copied instead.
  external: ['sharp'],
  // V8 keeps the source text in its heap. Identifiers stay, because logged stacks show them.
  minifyWhitespace: true,
  minifySyntax: true,
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
});

for (const directory of listPackageDirectories('sharp')) {
  cpSync(path.join(ROOT_DIRECTORY, directory), path.join(OUTPUT_DIRECTORY, directory), {
    recursive: true,
  });
}
