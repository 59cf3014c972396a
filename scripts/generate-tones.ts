/** Writes the Player's tones to assets/sounds/ as 16-bit mono WAV files. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.02;

interface Note {
  frequencyHz: number;
  startSeconds: number;
  durationSeconds: number;
}

// Phone speakers reproduce little below 500 Hz, so every note lies above it.
const TONES: Record<string, { peakLevel: number; notes: Note[] }> = {
  countdown: {
    peakLevel: 0.7,
    notes: [{ frequencyHz: 784, startSeconds: 0, durationSeconds: 0.18 }],
  },
  start: {
    peakLevel: 0.85,
    notes: [{ frequencyHz: 1175, startSeconds: 0, durationSeconds: 0.5 }],
  },
  'switch-side': {
    peakLevel: 0.8,
    notes: [
      { frequencyHz: 1175, startSeconds: 0, durationSeconds: 0.16 },
      { frequencyHz: 784, startSeconds: 0.14, durationSeconds: 0.16 },
      { frequencyHz: 1175, startSeconds: 0.28, durationSeconds: 0.26 },
    ],
  },
  repetition: {
    peakLevel: 0.5,
    notes: [{ frequencyHz: 988, startSeconds: 0, durationSeconds: 0.08 }],
  },
  'set-end': {
    peakLevel: 0.8,
    notes: [
      { frequencyHz: 988, startSeconds: 0, durationSeconds: 0.2 },
      { frequencyHz: 587, startSeconds: 0.16, durationSeconds: 0.4 },
    ],
  },
  finish: {
    peakLevel: 0.85,
    notes: [
      { frequencyHz: 587, startSeconds: 0, durationSeconds: 0.3 },
      { frequencyHz: 784, startSeconds: 0.13, durationSeconds: 0.3 },
      { frequencyHz: 988, startSeconds: 0.26, durationSeconds: 0.3 },
      { frequencyHz: 1175, startSeconds: 0.39, durationSeconds: 0.7 },
    ],
  },
};

/** A decaying sine with its octave. The linear attack and release prevent clicks. */
function sampleNote({ frequencyHz, startSeconds, durationSeconds }: Note, seconds: number): number {
  const time = seconds - startSeconds;
  if (time < 0 || time > durationSeconds) return 0;
  const ramp = Math.min(1, time / ATTACK_SECONDS, (durationSeconds - time) / RELEASE_SECONDS);
  const decay = Math.exp((-3 * time) / durationSeconds);
  const angle = 2 * Math.PI * frequencyHz * time;
  return ramp * decay * (Math.sin(angle) + 0.25 * Math.sin(2 * angle));
}

function synthesizeTone(notes: Note[], peakLevel: number): number[] {
  const durationSeconds = Math.max(
    ...notes.map((note) => note.startSeconds + note.durationSeconds),
  );
  const samples = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * peakLevel);
}

function encodeWav(samples: number[]): Buffer {
  const headerBytes = 44;
  const bytesPerSample = 2;
  const dataBytes = samples.length * bytesPerSample;
  const buffer = Buffer.alloc(headerBytes + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Size of the format chunk
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * bytesPerSample, 28);
  buffer.writeUInt16LE(bytesPerSample, 32);
  buffer.writeUInt16LE(bytesPerSample * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    buffer.writeInt16LE(Math.round(sample * 32_767), headerBytes + index * bytesPerSample);
  });
  return buffer;
}

for (const [name, { notes, peakLevel }] of Object.entries(TONES)) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.wav`);
  writeFileSync(filePath, encodeWav(synthesizeTone(notes, peakLevel)));
}
