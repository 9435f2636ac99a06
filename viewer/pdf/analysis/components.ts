import { createRect, type Rect } from '../../../protocol/geometry';
import type { PrintMask } from './printMask';

/** A set of 8-connected printed pixels. */
export interface Component {
  bounds: Rect;
  pixelIndexes: number[];
}

export function findComponents({ pixels, width, height }: PrintMask): Component[] {
  const unvisited = pixels.slice();

  function collectComponent(firstIndex: number): Component {
    const pixelIndexes = [firstIndex];
    let [left, top, right, bottom] = [width, height, 0, 0];
    unvisited[firstIndex] = 0;
    // A breadth-first search: the loop also visits the indexes that it appends.
    for (const index of pixelIndexes) {
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
      for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
        for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
          const neighborIndex = row * width + column;
          if (!unvisited[neighborIndex]) continue;
          unvisited[neighborIndex] = 0;
          pixelIndexes.push(neighborIndex);
        }
      }
    }
    return { bounds: createRect(left, top, right, bottom), pixelIndexes };
  }

  const components: Component[] = [];
  for (let index = unvisited.indexOf(1); index >= 0; index = unvisited.indexOf(1, index)) {
    components.push(collectComponent(index));
  }
  return components;
}
