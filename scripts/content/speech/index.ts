import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

/** Reads out a formula's symbols in order. */
export function speakMaths(node: MmlNode): string {
  return node.isToken ? node.childNodes.join('') : node.childNodes.map(speakMaths).join(' ');
}
