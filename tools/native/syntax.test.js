import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { filesIn, read } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

// The parser marks what it cannot place, and makes up an empty token for one that is missing.
const linesWithErrors = node =>
  node.kind() === 'ERROR' || node.text() === ''
    ? [node.range().start.line + 1]
    : node.children().flatMap(linesWithErrors);

describe.each([
  ['swift', filesIn('ios', '.swift'), 'func f() { g(1 }'],
  ['kotlin', filesIn('android', '.kt'), 'fun f() { g(1 }'],
])('%s', (language, files, broken) => {
  const errorsIn = code => linesWithErrors(parse(language, code).root());

  test('with a missing bracket is refused', () => {
    expect(errorsIn(broken)).toContain(1);
  });

  test.each(files)('%s parses', file => {
    expect(errorsIn(read(file))).toEqual([]);
  });
});
