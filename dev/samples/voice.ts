import { getSpeechLevelDecibels } from '../fakes/fake-audio';

/** With 8-bit mono samples this gives the 64 kbit/s of a real recording. */
const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const NOTE_DURATION_MS = 261;
const NOTE_FREQUENCIES = [196, 220, 262, 220, 294, 262, 220, 196, 165, 196, 220];

/** Returns a WAV file of humming whose loudness follows the levels that the fake recorder reports. */
export function synthesizeVoice(durationMs: number): Uint8Array {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
  const bytes = createWavFile(sampleCount);
  let phase = 0;
  for (let index = 0; index < sampleCount; index++) {
    const positionMs = (index / SAMPLE_RATE) * 1000;
    const noteIndex = Math.floor(positionMs / NOTE_DURATION_MS) % NOTE_FREQUENCIES.length;
    phase += (2 * Math.PI * (NOTE_FREQUENCIES[noteIndex] ?? 0)) / SAMPLE_RATE;
    // Half the dynamic range keeps the quiet parts above the 8-bit noise floor.
    const amplitude = 70 * 10 ** (getSpeechLevelDecibels(positionMs) / 40);
    bytes[HEADER_BYTES + index] = 128 + amplitude * (Math.sin(phase) + 0.4 * Math.sin(2 * phase));
  }
  return bytes;
}

function createWavFile(sampleCount: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, sampleCount, true);
  return bytes;
}
