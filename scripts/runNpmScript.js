import { execFileSync } from 'node:child_process';

/** Runs a package.json script and waits for it. Its output is shown only when it fails. */
export function runNpmScript(scriptName) {
  execFileSync('npm', ['run', scriptName], { encoding: 'utf8', stdio: 'pipe' });
}
