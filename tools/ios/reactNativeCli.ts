import { execFileSync } from 'node:child_process';

export function runReactNative(root: string, args: string[]) {
  execFileSync('npx', ['--no', 'react-native', ...args], {
    cwd: root,
    stdio: 'pipe',
  });
}
