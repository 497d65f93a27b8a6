// Writes assets/sounds. Run with `npx tsx dev/scripts/generateTones.ts`.
import {writeFileSync} from 'node:fs';
import type {Tone} from '../../services/FeedbackPlayer';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const NOTE_GAP_MS = 50;

interface Note {
  frequencyHz: number;
  durationMs: number;
}

interface ToneDefinition {
  notes: Note[];
  /** Relative amplitudes, starting with the fundamental's. */
  harmonics: number[];
  /** Fraction of full scale. */
  peakLevel: number;
  fadeMs: number;
}

const TONES: Record<Tone, ToneDefinition> = {
  // Engine noise lies mostly below 1 kHz. Phone speakers and hearing are most
  // efficient between 1.5 and 4 kHz.
  loud: {
    notes: [
      {frequencyHz: 1_568, durationMs: 200},
      {frequencyHz: 2_093, durationMs: 200},
      {frequencyHz: 2_637, durationMs: 550},
    ],
    // A third harmonic flattens the peaks, which raises the mean level.
    harmonics: [1, 0, 0.2],
    peakLevel: 0.97,
    fadeMs: 6,
  },
  subtle: {
    notes: [{frequencyHz: 880, durationMs: 220}],
    harmonics: [1, 0.2],
    peakLevel: 0.3,
    fadeMs: 60,
  },
};

function toSampleCount(durationMs: number): number {
  return Math.round((durationMs / 1_000) * SAMPLE_RATE_HZ);
}

function synthesizeNote(note: Note, {harmonics, fadeMs}: ToneDefinition) {
  const sampleCount = toSampleCount(note.durationMs);
  return Array.from({length: sampleCount}, (_, index) => {
    const phase = (2 * Math.PI * note.frequencyHz * index) / SAMPLE_RATE_HZ;
    const edgeDistance = Math.min(index, sampleCount - 1 - index);
    const envelope = Math.min(1, edgeDistance / toSampleCount(fadeMs));
    const value = harmonics.reduce(
      (sum, amplitude, order) =>
        sum + amplitude * Math.sin((order + 1) * phase),
      0,
    );
    return envelope * value;
  });
}

function synthesizeTone(tone: ToneDefinition): Int16Array {
  const gap = new Array<number>(toSampleCount(NOTE_GAP_MS)).fill(0);
  const samples = tone.notes.flatMap(note => [
    ...synthesizeNote(note, tone),
    ...gap,
  ]);
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const gain = (tone.peakLevel * MAX_SAMPLE_VALUE) / peak;
  return Int16Array.from(samples, value => Math.round(value * gain));
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

for (const [name, tone] of Object.entries(TONES)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(synthesizeTone(tone)));
}
