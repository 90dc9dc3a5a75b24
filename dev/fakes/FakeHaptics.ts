import type { HapticsAdapter } from '@/lib/adapters';

type FeedbackKind = Parameters<HapticsAdapter['playFeedback']>[0];

export class FakeHaptics implements HapticsAdapter {
  readonly playedKinds: FeedbackKind[] = [];

  playFeedback = (kind: FeedbackKind): void => {
    this.playedKinds.push(kind);
  };
}
