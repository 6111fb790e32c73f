// Writes assets/sounds/horn.wav: a chord of air horns in a stadium.
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 32_000;
const SAMPLE_COUNT = Math.round(2.2 * SAMPLE_RATE);
const BLAST_SECONDS = 1.5;
const PEAK_LEVEL = 0.84;
const MAX_PARTIAL_HZ = 11_000;
// B flat major. Each note sounds twice, a few cents apart, which makes the chord beat.
const VOICE_FREQUENCIES = [233.1, 293.7, 349.2, 466.2].flatMap(hz => [hz * 0.996, hz * 1.005]);
const ECHO_DELAYS_SECONDS = [0.043, 0.071, 0.113, 0.167];

/** Brass has slowly falling partials with two resonances. More pressure makes it brighter. */
function getPartialGain(frequency, harmonic, pressure) {
  const getResonance = (centerHz, widthHz) => 1 / (1 + ((frequency - centerHz) / widthHz) ** 2);
  const resonance = 0.35 + 1.6 * getResonance(1150, 500) + getResonance(2600, 700);
  return (resonance / harmonic ** 0.9) * Math.exp(-frequency / (600 + 4400 * pressure));
}

function addVoice(samples, baseFrequency, voiceIndex) {
  let phase = voiceIndex;
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const time = Math.max(0, index / SAMPLE_RATE - voiceIndex * 0.004);
    const pressure =
      (1 - Math.exp(-time / 0.035)) * Math.exp(-Math.max(0, time - BLAST_SECONDS) / 0.07);
    // A reed starts flat and sags again as the air runs out.
    const frequency = baseFrequency * (0.93 + 0.07 * pressure);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    for (let harmonic = 1; harmonic * baseFrequency < MAX_PARTIAL_HZ; harmonic += 1) {
      const gain = pressure * getPartialGain(harmonic * frequency, harmonic, pressure);
      samples[index] += gain * Math.sin(harmonic * phase + 0.3 * harmonic ** 2);
    }
  }
}

function addEchoes(drySamples) {
  const samples = drySamples.slice();
  for (const delaySeconds of ECHO_DELAYS_SECONDS) {
    const delay = Math.round(delaySeconds * SAMPLE_RATE);
    const echo = new Float64Array(SAMPLE_COUNT);
    for (let index = delay; index < SAMPLE_COUNT; index += 1) {
      echo[index] = 0.55 * (drySamples[index - delay] + echo[index - delay]);
      samples[index] += 0.25 * echo[index];
    }
  }
  return samples.map(
    (sample, index) => sample * Math.min(1, (4 * (SAMPLE_COUNT - index)) / SAMPLE_RATE),
  );
}

function normalizeLevel(samples, level) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map(sample => (sample * level) / peak);
}

/** 16-bit mono PCM. */
function encodeWave(samples) {
  const data = Buffer.from(Int16Array.from(samples, sample => sample * 32_767).buffer);
  const encodeWords = (...words) => Buffer.from(Uint32Array.from(words).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    encodeWords(36 + data.length),
    Buffer.from('WAVEfmt '),
    encodeWords(16, 0x0001_0001, SAMPLE_RATE, 2 * SAMPLE_RATE, 0x0010_0002),
    Buffer.from('data'),
    encodeWords(data.length),
    data,
  ]);
}

const chord = new Float64Array(SAMPLE_COUNT);
VOICE_FREQUENCIES.forEach((frequency, index) => addVoice(chord, frequency, index));
const saturatedChord = normalizeLevel(chord, 1.5).map(Math.tanh);
writeFileSync(
  'assets/sounds/horn.wav',
  encodeWave(normalizeLevel(addEchoes(saturatedChord), PEAK_LEVEL)),
);
