import type { Track } from '@/lib/coach/compiled-motion';
import {
  CHANNEL_COUNT,
  getChannelScale,
  getLimbOffset,
  LIMB_CHANNEL,
  LIMB_NAMES,
  POSE_CHANNEL_COUNT,
} from '@/lib/coach/pose/channels';

export function encodePoseTracks(frames: Float64Array[]): Track[] {
  const copies = frames.map((frame) => frame.slice());
  LIMB_NAMES.forEach((_, limbIndex) => {
    const offset = getLimbOffset(limbIndex);
    const { targetFrame, targetPosition, isMiddlePinned, middlePosition, toeBend } = LIMB_CHANNEL;
    fillUnusedChannels(
      copies,
      offset + targetFrame,
      offset + targetPosition,
      offset + isMiddlePinned,
    );
    fillUnusedChannels(copies, offset + isMiddlePinned, offset + middlePosition, offset + toeBend);
  });
  return encodeTracks(copies, 0, POSE_CHANNEL_COUNT);
}

export function encodeCorrectionTracks(frames: Float64Array[]): Track[] {
  return encodeTracks(frames, POSE_CHANNEL_COUNT, CHANNEL_COUNT);
}

function encodeTracks(frames: Float64Array[], startChannel: number, endChannel: number): Track[] {
  return Array.from({ length: endChannel - startChannel }, (_, index) => {
    const channel = startChannel + index;
    // `|| 0` turns -0 into 0, as JSON does.
    const values = frames.map(
      (frame) => Math.round(frame[channel] * getChannelScale(channel)) || 0,
    );
    return values.every((value) => value === values[0]) ? values[0] : values;
  });
}

/** Where `flagChannel` is 0 the channels are not read, so equal values there shorten the tracks. */
function fillUnusedChannels(
  frames: Float64Array[],
  flagChannel: number,
  startChannel: number,
  endChannel: number,
): void {
  const source =
    frames.find((frame) => frame[flagChannel] !== 0) ?? new Float64Array(CHANNEL_COUNT);
  for (const frame of frames.filter((candidate) => candidate[flagChannel] === 0)) {
    frame.set(source.subarray(startChannel, endChannel), startChannel);
  }
}
