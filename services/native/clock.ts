import type {Clock} from '../Clock';

export const clock: Clock = {
  now: () => Date.now(),
  // Subtraction, because negating the offset of UTC would give -0.
  getUtcOffsetMin: timestampMs => 0 - new Date(timestampMs).getTimezoneOffset(),
};
