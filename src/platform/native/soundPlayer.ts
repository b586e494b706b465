import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import celebrationSound from '../../../assets/celebration.wav';
import type { SoundPlayer } from '../adapters';

export function createSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | undefined;
  return {
    async playCelebration() {
      // The defaults differ between the systems, and `duckOthers` throws on iOS in this mode.
      await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
      // A player stays at the end of its sound after playback.
      if (player) await player.seekTo(0);
      else player = createAudioPlayer(celebrationSound);
      player.play();
    },
  };
}
