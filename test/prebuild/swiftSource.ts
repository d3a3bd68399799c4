import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const TARGET_DIRECTORY = 'targets/widgets';

registerDynamicLanguage({ swift });

export function parseSwift(source: string) {
  return parse('swift', source).root();
}

export const swiftFiles = readdirSync(TARGET_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.swift'))
  .map((name) => ({
    name,
    root: parseSwift(readFileSync(path.join(TARGET_DIRECTORY, name), 'utf8')),
  }));

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty node. */
export function listSyntaxErrors(node: SgNode): string[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  if (isError) return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  return node.children().flatMap(listSyntaxErrors);
}

/** Returns the body of the struct or enum typeName. */
function findTypeBody(typeName: string) {
  const rule = {
    kind: 'class_declaration',
    has: { kind: 'type_identifier', regex: `^${typeName}$` },
  };
  const [declaration] = swiftFiles.flatMap(({ root }) => root.findAll({ rule }));
  const body = declaration?.children().at(-1);
  if (!body) throw new Error(`${TARGET_DIRECTORY} declares no type named "${typeName}"`);
  return body;
}

function listDeclarations(typeName: string, pattern: RegExp) {
  return findTypeBody(typeName)
    .children()
    .flatMap((member) => {
      const [, name, rest] = pattern.exec(member.text()) ?? [];
      return name && rest ? [[name, rest] as const] : [];
    });
}

/** Returns the name and Swift type of each stored instance property, which Decodable decodes. */
export function listStoredProperties(typeName: string) {
  return listDeclarations(typeName, /^(?:let|var) (\w+): (\S+)$/);
}

/** Returns the source text of each static constant, by name. */
export function readConstants(typeName: string) {
  return Object.fromEntries(
    listDeclarations(typeName, /^(?:private )?static let (\w+).*? = (.+)$/),
  );
}
