import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_EXPERIENCES } from '../catalogue';
import type { DemoExperience, DemoNarrator } from '../demoTypes';
import { toSpokenText } from './spokenText';

type Voice = {
  textEncoding: BufferEncoding;
  synthesise: (textPath: string, wavePath: string) => void;
};

const MEDIA_DIRECTORY = path.resolve(import.meta.dirname, '../media');
const ENCODING_ARGUMENTS = '-af loudnorm=I=-16:TP=-3 -ac 1 -ar 24000 -b:a 32k -bitexact'.split(' ');
const CODEC_ARGUMENTS: Record<string, string[]> = {
  '.m4a': ['-c:a', 'aac', '-movflags', '+faststart'],
  '.mp3': ['-c:a', 'libmp3lame'],
};

function createFestivalVoice(voiceName: string): Voice {
  return {
    textEncoding: 'latin1',
    synthesise: (textPath, wavePath) =>
      execFileSync('text2wave', ['-eval', `(voice_${voiceName})`, textPath, '-o', wavePath]),
  };
}

const VOICES: Record<DemoNarrator, Voice> = {
  slt: createFestivalVoice('cmu_us_slt_arctic_hts'),
  lp: createFestivalVoice('lp_diphone'),
  rms: {
    textEncoding: 'utf8',
    synthesise: (textPath, wavePath) =>
      execFileSync('flite', ['-voice', 'rms', '-f', textPath, '-o', wavePath]),
  },
};

function encodeAudio(wavePath: string, outputPath: string): void {
  const codecArguments = CODEC_ARGUMENTS[path.extname(outputPath)];
  if (!codecArguments) throw new Error(`audioFile must end in .m4a or .mp3: ${outputPath}`);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  const inputArguments = ['-y', '-v', 'error', '-i', wavePath];
  execFileSync('ffmpeg', [...inputArguments, ...ENCODING_ARGUMENTS, ...codecArguments, outputPath]);
}

function measureDurationSec(audioPath: string): number {
  const probeArguments = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  const output = execFileSync('ffprobe', [...probeArguments, audioPath], { encoding: 'utf8' });
  return Number(Number(output).toFixed(1));
}

function renderExperience(experience: DemoExperience, scratchDirectory: string): void {
  const voice = VOICES[experience.narrator];
  const textPath = path.join(scratchDirectory, 'stop.txt');
  const wavePath = path.join(scratchDirectory, 'stop.wav');
  const durations: Record<string, number> = {};
  for (const { text, audioFile } of experience.stops) {
    const outputPath = path.join(MEDIA_DIRECTORY, audioFile);
    writeFileSync(textPath, toSpokenText(text, experience), voice.textEncoding);
    voice.synthesise(textPath, wavePath);
    encodeAudio(wavePath, outputPath);
    durations[audioFile] = measureDurationSec(outputPath);
    console.log(`${audioFile} ${durations[audioFile]} s`);
  }
  const durationsPath = path.join(MEDIA_DIRECTORY, experience.slug, 'durations.json');
  writeFileSync(durationsPath, `${JSON.stringify(durations, null, 2)}\n`);
}

function getExperience(slug: string): DemoExperience {
  const experience = DEMO_EXPERIENCES.find((candidate) => candidate.slug === slug);
  if (!experience) throw new Error(`DEMO_EXPERIENCES has no entry with slug "${slug}"`);
  return experience;
}

const slugs = process.argv.slice(2);
const experiences = slugs.length > 0 ? slugs.map(getExperience) : DEMO_EXPERIENCES;
const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'cobbletale-narration-'));
try {
  for (const experience of experiences) renderExperience(experience, scratchDirectory);
} finally {
  rmSync(scratchDirectory, { recursive: true });
}
