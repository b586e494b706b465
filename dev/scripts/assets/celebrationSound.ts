const SAMPLE_RATE_HZ = 44_100;
const DURATION_S = 2.4;
const ATTACK_S = 0.006;
const FADE_OUT_S = 0.4;
const PEAK_AMPLITUDE = 0.7;
const WAV_HEADER_BYTES = 44;

interface Note {
  midiPitch: number;
  startS: number;
  decayS: number;
  gain: number;
}

/** A rising D major arpeggio that resolves into a sustained chord. */
const NOTES: Note[] = [
  ...[69, 74, 78, 81].map((midiPitch, index) => ({
    midiPitch,
    startS: index * 0.1,
    decayS: 0.2,
    gain: 0.8,
  })),
  ...[62, 69, 78, 81, 86].map((midiPitch, index) => ({
    midiPitch,
    startS: 0.46 + index * 0.012,
    decayS: 0.55,
    gain: midiPitch === 86 ? 0.8 : 0.45,
  })),
  ...[90, 93, 98].map((midiPitch, index) => ({
    midiPitch,
    startS: 0.74 + index * 0.09,
    decayS: 0.25,
    gain: 0.14,
  })),
];

/** The gain of each harmonic. Higher harmonics decay faster, which gives a bell timbre. */
const HARMONIC_GAINS = [1, 0.32, 0.1, 0.06];

function sampleNote(note: Note, timeS: number): number {
  const elapsedS = timeS - note.startS;
  if (elapsedS < 0) return 0;
  const phase = 2 * Math.PI * 440 * 2 ** ((note.midiPitch - 69) / 12) * elapsedS;
  const amplitude = HARMONIC_GAINS.reduce((sum, gain, index) => {
    const harmonic = index + 1;
    return sum + gain * Math.sin(phase * harmonic) * Math.exp((-elapsedS * harmonic) / note.decayS);
  }, 0);
  return amplitude * note.gain * Math.min(1, elapsedS / ATTACK_S);
}

/** Encodes `samples` in the range -1 to 1 as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * 2);
  });
  return wav;
}

export function synthesizeCelebrationWav(): Buffer {
  const samples = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
    return fadeGain * NOTES.reduce((sum, note) => sum + sampleNote(note, timeS), 0);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return encodeWav(samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE));
}
