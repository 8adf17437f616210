import type { CDPSession, Locator } from '@playwright/test';
import { setTimeout as delay } from 'node:timers/promises';

export interface Point {
  x: number;
  y: number;
}

export interface DragOptions {
  /** How long the finger rests before it moves. A long press needs about 600 ms. */
  holdMs?: number;
  stepCount?: number;
  /** Leaves the finger down at the end; call `release` to lift it. */
  keepsContact?: boolean;
}

const FRAME_DURATION_MS = 16;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator.toString()} has no bounding box.`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real touch input, so the browser's scrolling competes with the app's gestures. */
export class TouchScreen {
  constructor(private readonly session: CDPSession) {}

  async drag(start: Point, end: Point, options: DragOptions = {}): Promise<void> {
    const { holdMs = 0, stepCount = 12, keepsContact = false } = options;
    await this.dispatchTouch('touchStart', [start]);
    await delay(holdMs);
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex += 1) {
      const progress = stepIndex / stepCount;
      await this.moveTo({
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
      });
      await delay(FRAME_DURATION_MS);
    }
    if (!keepsContact) {
      await this.release();
    }
  }

  /** Drags from the center of `locator` by `offset`. */
  async swipe(locator: Locator, offset: Partial<Point>, options?: DragOptions): Promise<void> {
    const start = await getCenter(locator);
    await this.drag(start, { x: start.x + (offset.x ?? 0), y: start.y + (offset.y ?? 0) }, options);
  }

  async moveTo(point: Point): Promise<void> {
    await this.dispatchTouch('touchMove', [point]);
  }

  async release(): Promise<void> {
    await this.dispatchTouch('touchEnd', []);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
