import type { AdSlot } from '@/services/ad-slot';

export class FakeAdSlot implements AdSlot {
  failsLoad = false;
  loadCount = 0;

  async load() {
    this.loadCount += 1;
    if (this.failsLoad) throw new Error('No ad is available.');
    return { title: 'Test ad', body: 'Test ad body' };
  }
}
