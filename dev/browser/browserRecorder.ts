import { createId } from '@/services/ids';
import type { FileStore } from '@/services/files';
import { Mp3Encoder } from '@breezystack/lamejs';

import type { ActiveRecording, RecorderService } from '@/services/recorder';

const SAMPLE_RATE_HZ = 44_100;
const BIT_RATE_KBPS = 64;
const BLOCK_SAMPLE_COUNT = 4096;
const INT16_MAX = 32_767;
const SILENCE_DB = -160;
const WRITE_INTERVAL_MS = 1000;

/** Runs on the audio thread, so that a busy page drops no samples. */
const CAPTURE_WORKLET = `
  registerProcessor('capture', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      this.samples.push(...channel);
      if (this.samples.length >= ${BLOCK_SAMPLE_COUNT}) this.port.postMessage(this.samples.splice(0));
      return true;
    }
  });`;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function startRecording(files: FileStore): Promise<ActiveRecording> {
  const stream = await openMicrophone();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(CAPTURE_WORKLET)}`,
  );
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  context.createMediaStreamSource(stream).connect(captureNode);

  const encoder = new Mp3Encoder(1, SAMPLE_RATE_HZ, BIT_RATE_KBPS);
  const chunks: BlobPart[] = [];
  const status = { isCapturing: true, durationSec: 0, levelDb: SILENCE_DB };

  captureNode.port.onmessage = ({ data }: MessageEvent<number[]>) => {
    if (!status.isCapturing) return;
    const samples = data.map((sample) => Math.max(-1, Math.min(1, sample)));
    const pcm = Int16Array.from(samples, (sample) => sample * INT16_MAX);
    chunks.push(new Uint8Array(encoder.encodeBuffer(pcm)));
    status.durationSec += samples.length / SAMPLE_RATE_HZ;
    status.levelDb = Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
  };

  const path = `recordings/${createId()}.mp3`;
  let lastWrite = Promise.resolve();

  async function writeChunks(): Promise<void> {
    const uri = URL.createObjectURL(new Blob(chunks, { type: 'audio/mpeg' }));
    await files.importFile(uri, path).finally(() => URL.revokeObjectURL(uri));
  }

  const writeTimer = setInterval(
    () => (lastWrite = lastWrite.then(writeChunks)),
    WRITE_INTERVAL_MS,
  );

  return {
    path,
    getStatus: () => ({ ...status }),
    pause() {
      status.isCapturing = false;
    },
    resume() {
      status.isCapturing = true;
    },
    async stop() {
      status.isCapturing = false;
      clearInterval(writeTimer);
      closeMicrophone(stream);
      await context.close();
      chunks.push(new Uint8Array(encoder.flush()));
      await lastWrite.then(writeChunks);
    },
  };
}

/** Chromium's own recorder yields only Opus, which the server refuses, so this encodes MP3. */
export function createBrowserRecorder(files: FileStore): RecorderService {
  return {
    async requestAccess() {
      try {
        closeMicrophone(await openMicrophone());
        return true;
      } catch {
        return false;
      }
    },
    start: () => startRecording(files),
  };
}
