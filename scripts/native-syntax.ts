import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function listErrorNodes(node: SgNode): SgNode[] {
  // Tree-sitter recovers from a missing token by inserting it with zero width.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(listErrorNodes);
}

/** Returns the one-based line number of each syntax error. A wrong name or type is not a syntax error. */
export function listSyntaxErrorLines(language: 'kotlin' | 'swift', source: string): number[] {
  return listErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}
