import { listSyntaxErrors, parseSwift, swiftFiles } from './swiftSource';

test.each(swiftFiles)('$name parses', ({ root }) => {
  expect(listSyntaxErrors(root)).toEqual([]);
});

test.each(['struct Feed { let events: [Event]', 'let count = = 1', 'func run() { start(1 }'])(
  'the syntax check rejects %s',
  (source) => {
    expect(listSyntaxErrors(parseSwift(source))).not.toEqual([]);
  },
);

test('every Text is verbatim, so that no title is read as Markdown', () => {
  const calls = swiftFiles.flatMap(({ root }) => root.text().match(/\bText\(\w*/g) ?? []);

  expect(new Set(calls)).toEqual(new Set(['Text(verbatim']));
});
