// All Swift and Kotlin parses. Types and names are a compiler's business.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { nativeFiles, read } from './files.mjs';

registerDynamicLanguage({ kotlin, swift });

// The parser recovers by skipping text, or by making up a token of no width.
function firstBroken(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return node;
  return node.children().map(firstBroken).find(Boolean);
}

export function* findFaults() {
  for (const path of nativeFiles(/\.(swift|kt)$/)) {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const broken = firstBroken(parse(language, read(path)).root());
    if (broken) yield `${path}:${broken.range().start.line + 1} does not parse`;
  }
}
