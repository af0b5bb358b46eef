import type { Scene } from '../types';

export const scenes = [
  {
    name: 'first-run',
    async run({ capture, signIn }) {
      await capture('signed-out');
      await signIn();
      await capture('signed-in');
    },
  },
] satisfies Scene[];
