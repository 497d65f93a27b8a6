import type {FeedbackPlayer, Tone} from '../../services/FeedbackPlayer';

export class FakeFeedbackPlayer implements FeedbackPlayer {
  readonly tones: Tone[] = [];
  vibrationCount = 0;

  async playTone(tone: Tone) {
    this.tones.push(tone);
  }

  async vibrate() {
    this.vibrationCount += 1;
  }
}
