import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from './soundPlayer';

const mockPlayer = { play: jest.fn(), seekTo: jest.fn() };
jest.mock('../../../assets/celebration.wav', () => 1);
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(() => mockPlayer),
}));

beforeEach(() => jest.clearAllMocks());

describe('soundPlayer', () => {
  it('follows the silent switch and mixes with other audio', async () => {
    await createSoundPlayer().playCelebration();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: false,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('replays from the start with one player', async () => {
    const soundPlayer = createSoundPlayer();

    await soundPlayer.playCelebration();
    await soundPlayer.playCelebration();

    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
    expect(mockPlayer.play).toHaveBeenCalledTimes(2);
  });
});
