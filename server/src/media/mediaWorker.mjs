// Runs on a worker thread, which loads no TypeScript. `mediaTasks.ts` declares the types.
import { readFile } from 'node:fs/promises';

import {
  ADTS,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  Output,
  QTFF,
  WAVE,
  WEBM,
} from 'mediabunny';

/** Not `ALL_FORMATS`: that includes HLS, whose playlists name other files to read. */
const INPUT_FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS];
const BUFFER_BYTES = 2 ** 20;
/** Indexed by the two layer bits of an MPEG audio frame header. */
const MPEG_CODECS = [null, 'mp3', 'mp2', 'mp1'];

Logging.level = LogLevel.Silent;

async function withInput(path, read) {
  const source = new FilePathSource(path, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ formats: INPUT_FORMATS, source });
  try {
    return await read(input);
  } finally {
    input.dispose();
  }
}

async function identifyCodec(track) {
  const codec = await track.getCodec();
  if (codec !== 'mp3') return codec ?? String(await track.getInternalCodecId());
  // Mediabunny reports every MPEG layer as mp3.
  const packet = await new EncodedPacketSink(track).getFirstPacket();
  return packet && MPEG_CODECS[(packet.data[1] >> 1) & 0b11];
}

export function identifyTracks(path) {
  return withInput(path, async (input) => {
    if (!(await input.canRead())) return null;
    const audioTrack = await input.getPrimaryAudioTrack();
    const videoTracks = await input.getVideoTracks();
    const videoCodecs = await Promise.all(videoTracks.map((track) => track.getCodec()));
    return {
      container: (await input.getFormat()).name,
      audioCodec: audioTrack && (await identifyCodec(audioTrack)),
      // Chapter stills are a video track with no codec.
      hasVideo: videoCodecs.some((codec) => codec !== null),
    };
  });
}

export function remuxAudio({ inputPath, outputPath, maxDurationSec }) {
  return withInput(inputPath, async (input) => {
    const track = await input.getPrimaryAudioTrack();
    const codec = await track.getCodec();
    const decoderConfig = await track.getDecoderConfig();
    const packetSource = new EncodedAudioPacketSource(codec);
    const output = new Output({
      // With the index ahead of the samples, playback starts from the first bytes.
      format:
        codec === 'aac' ? new Mp4OutputFormat({ fastStart: 'reserve' }) : new Mp3OutputFormat(),
      target: new FilePathTarget(outputPath, { chunkSize: BUFFER_BYTES }),
    });
    const indexedPacketCount =
      codec === 'aac' ? (await track.computePacketStats()).packetCount : undefined;
    output.addAudioTrack(packetSource, { maximumPacketCount: indexedPacketCount });

    try {
      await output.start();
      const startSec = await track.getFirstTimestamp();
      // Negative timestamps are the encoder's priming, which players skip.
      let durationSec = Math.min(0, startSec);
      for await (const packet of new EncodedPacketSink(track).packets()) {
        await packetSource.add(packet.clone({ timestamp: durationSec }), { decoderConfig });
        durationSec += packet.duration;
        if (durationSec > maxDurationSec) break;
      }
      await output.finalize();
      // An MP3's declared duration can be an estimate from its first frame's bit rate.
      const declaredEndSec = codec === 'aac' ? await track.getDurationFromMetadata() : null;
      return { durationSec, declaredSec: declaredEndSec && declaredEndSec - Math.max(0, startSec) };
    } catch (error) {
      await output.cancel();
      throw error;
    }
  });
}

export async function decodeHeic({ inputPath, outputPath, resizeOptions }) {
  // Loaded on demand: both are large, and most threads only ever see audio.
  const { default: sharp } = await import('sharp');
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: await readFile(inputPath) });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(resizeOptions)
    .png({ compressionLevel: 0 })
    .toFile(outputPath);
}
