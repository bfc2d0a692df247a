import type { KeepAwake } from '../../App/Services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}
