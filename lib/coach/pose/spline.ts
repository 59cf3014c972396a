/** A monotone cubic through several channels: constants stay constant and nothing overshoots. */
export interface Spline {
  times: readonly number[];
  /** One array of channels per time. */
  values: Float64Array[];
  tangents: Float64Array[];
}

/** `times` must ascend strictly. The first and the last knot get zero tangents. */
export function createSpline(times: readonly number[], values: Float64Array[]): Spline {
  const tangents = values.map((knot, index) => {
    if (index === 0 || index === values.length - 1) return new Float64Array(knot.length);
    const spanBefore = times[index] - times[index - 1];
    const spanAfter = times[index + 1] - times[index];
    return knot.map((value, channel) => {
      const slopeBefore = (value - values[index - 1][channel]) / spanBefore;
      const slopeAfter = (values[index + 1][channel] - value) / spanAfter;
      if (slopeBefore * slopeAfter <= 0) return 0;
      // Fritsch and Butland's weighted harmonic mean.
      const weightBefore = 2 * spanAfter + spanBefore;
      const weightAfter = spanAfter + 2 * spanBefore;
      return (weightBefore + weightAfter) / (weightBefore / slopeBefore + weightAfter / slopeAfter);
    });
  });
  return { times, values, tangents };
}

/** Writes the channels at `time` to `out` from `offset` on; returns the index of the knot before. */
export function sampleSpline(spline: Spline, time: number, out: Float64Array, offset = 0): number {
  const { times, values, tangents } = spline;
  let index = 0;
  while (index < times.length - 2 && time >= times[index + 1]) index++;

  const span = times[index + 1] - times[index];
  const progress = (time - times[index]) / span;
  const remainder = 1 - progress;
  const endWeight = progress * progress * (3 - 2 * progress);
  const startTangentWeight = span * progress * remainder * remainder;
  const endTangentWeight = -span * progress * progress * remainder;

  const start = values[index];
  const end = values[index + 1];
  const startTangent = tangents[index];
  const endTangent = tangents[index + 1];
  for (let channel = 0, count = start.length; channel < count; channel++) {
    out[offset + channel] =
      start[channel] +
      (end[channel] - start[channel]) * endWeight +
      startTangent[channel] * startTangentWeight +
      endTangent[channel] * endTangentWeight;
  }
  return index;
}
