import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { HornPlayer } from '@domain/services';

async function loadPlayer(): Promise<AudioPlayer> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return createAudioPlayer(require('@assets/sounds/horn.wav'));
}

export function createExpoHornPlayer(): HornPlayer {
  let playerPromise: Promise<AudioPlayer> | undefined;

  return {
    async playHorn(volume) {
      playerPromise ??= loadPlayer();
      const player = await playerPromise;
      player.volume = volume;
      await player.seekTo(0);
      player.play();
    },
  };
}
