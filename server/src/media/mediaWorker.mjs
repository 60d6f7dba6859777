// Runs on a worker thread, which loads no TypeScript. `mediaTasks.ts` declares the types.
import { open, readFile } from 'node:fs/promises';

import {
  ADTS,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FilePathSource,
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
  StreamTarget,
  WAVE,
  WEBM,
} from 'mediabunny';

/** Not `ALL_FORMATS`: that includes HLS, whose playlists name other files to read. */
const INPUT_FORMATS = [MP4, QTFF, MATROSKA, WEBM, WAVE, OGG, FLAC, MP3, ADTS];
const BUFFER_BYTES = 2 ** 20;
/** Over 20 minutes at the highest rate of 100 packets a second. */
const MAX_AAC_PACKET_COUNT = 125_000;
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

async function copyPackets(track, target, maxDurationSec) {
  const codec = await track.getCodec();
  const isAac = codec === 'aac';
  // With the index ahead of the samples, playback starts from the first bytes.
  const format = isAac ? new Mp4OutputFormat({ fastStart: 'reserve' }) : new Mp3OutputFormat();
  const output = new Output({ format, target });
  const packetSource = new EncodedAudioPacketSource(codec);
  const packetStats = isAac ? await track.computePacketStats(MAX_AAC_PACKET_COUNT) : null;
  output.addAudioTrack(packetSource, { maximumPacketCount: packetStats?.packetCount });
  await output.start();

  const startSec = await track.getFirstTimestamp();
  // Negative timestamps are the encoder's priming, which players skip.
  let durationSec = Math.min(0, startSec);
  let firstPacketMetadata = { decoderConfig: await track.getDecoderConfig() };
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await packetSource.add(packet.clone({ timestamp: durationSec }), firstPacketMetadata);
    firstPacketMetadata = undefined;
    durationSec += packet.duration;
    if (durationSec > maxDurationSec) break;
  }
  await output.finalize();

  // An MP3's declared duration can be an estimate from its first frame's bit rate.
  const declaredEndSec = isAac ? await track.getDurationFromMetadata() : null;
  return { durationSec, declaredSec: declaredEndSec && declaredEndSec - Math.max(0, startSec) };
}

export async function remuxAudio({ inputPath, outputPath, maxDurationSec }) {
  // Not `FilePathTarget`, which leaves its file open when finalising fails.
  const file = await open(outputPath, 'w');
  try {
    const stream = new WritableStream({
      write: ({ data, position }) => file.write(data, 0, data.byteLength, position),
    });
    const target = new StreamTarget(stream, { chunked: true, chunkSize: BUFFER_BYTES });
    return await withInput(inputPath, async (input) =>
      copyPackets(await input.getPrimaryAudioTrack(), target, maxDurationSec),
    );
  } finally {
    await file.close();
  }
}

export async function decodeHeic({ inputPath, outputPath, resizeOptions }) {
  // Loaded on demand: both are large, and most tasks are audio.
  const { default: sharp } = await import('sharp');
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: await readFile(inputPath) });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(resizeOptions)
    .png({ compressionLevel: 0 })
    .toFile(outputPath);
}
